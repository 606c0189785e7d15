takeaway: A list keeps many values in order and can be changed in place, so every name that points to it sees the change.
keywords: [Python, list, append, index, array, copy, aliasing, mutable, playlist]
steps:
  many-values:
    title: One name, many things
    text: A shopping app cannot invent a new variable for every item. It needs a **list**, written in square brackets and indexed from 0 like a string. Unlike a string, a list can be changed. Step through three changes, and watch the indexes after `pop` removes an item.
    figure:
      alt: A list starts as mango, bread, egg. Append adds cheese at the end. Assigning to index 1 replaces bread with rice. Pop at index 0 removes mango, and the other items move down one index.
      drawing:
        height: 140
        sliders:
          stage: { label: Change, stages: [Create, Append, Replace, Pop], value: 0 }
        let:
          lines: ['cart = ["mango", "bread", "egg"]', 'cart.append("cheese")', 'cart[1] = "rice"', 'cart.pop(0)']
          itemCounts: [3, 4, 4, 3]
          icons: [mango, bread, egg, egg, mango, bread, egg, cheese-wedge, mango, cooked-rice, egg, cheese-wedge, cooked-rice, egg, cheese-wedge, egg]
        svg: |
          <rect x=8 y=6 w=304 h=32 rx=8 fill=surface/>
          <text x=160 y=22 mono>{lines[stage]}</text>
          <repeat n=4><g if="i < itemCounts[stage]">
            <rect x={22+i*70} y=50 w=66 h=60 rx=8 color=teal/>
            <icon name={icons[stage*4+i]} x={55+i*70} y=80 size=42/>
            <text x={55+i*70} y=126 bold color=teal>{i}</text>
          </g></repeat>
  after-pop:
    gap: Start with `laps = [62, 58, 65, 60]` and run `laps.pop(1)`. Now `laps[2]` is ___.
    answer: 60
    hint: Remove the item at index 1, close the gap, and number the rest again.
    why: The 58 goes, leaving [62, 65, 60]. Everything after the gap has moved down by one index.
  whole-list:
    text: Some tools work on a whole list at once. `len` counts its items, `sum` adds them up, and `max` and `min` find the extremes. They work just the same on four values or four million.
  mean-rain:
    estimate: Daily rainfall in millimetres is stored as `rain = [4, 0, 11]`. After `rain.append(9)`, what is `sum(rain) / len(rain)`?
    answer: 6
    unit: mm
    tolerance: 0
    hint: Appending changes both the total and the count. A dry day is still an item.
    why: The list is now [4, 0, 11, 9]. Its sum is 24 and its length is 4, so the average is 6.0.
  backup:
    title: A backup that isn't
    text: You have `songs = ["A", "B", "C"]`. To be safe you write `backup = songs`, and then remove a song with `songs.pop(0)`. How many songs does `backup` hold?
    reveal: Only **two**. The song has vanished from the backup as well.
  one-list:
    text: Assignment never copies anything. It only points a name at a value, so `songs` and `backup` are two names for **one list**. A change made through either name shows through both. To get a second list, ask for it with `songs.copy()` before the change.
    figure:
      alt: The names songs and backup both point to one list, which now holds B and C. The name saved points to a separate copy, which still holds A, B and C.
      caption: After saved = songs.copy() and then songs.pop(0).
      drawing:
        height: 166
        let: { names: [songs, backup, saved], hues: [blue, blue, green], tops: [10, 54, 120], letters: [A, B, C] }
        svg: |
          <repeat n=3><path d="M12 {tops[i]}h72l14 15l-14 15h-72Z" fill={hues[i]}-mid/><text x=50 y={tops[i]+15} mono bold color=black>{names[i]}</text></repeat>
          <arrow from=102,25 to=170,42 color=blue/><arrow from=102,69 to=170,53 color=blue/><arrow from=102,135 to=170,135 color=green/>
          <repeat n=2><box x={197+i*44} y=47 w=42 h=42 color=blue size=17 bold>{letters[i+1]}</box></repeat>
          <repeat n=3><box x={197+i*44} y=135 w=42 h=42 color=green size=17 bold>{letters[i]}</box></repeat>
  shared-list:
    tap: What does the last line of this list program print?
    figure:
      alt: Mine is set to the list 1, 2. Yours is set to mine. Theirs is set to a copy of mine. Then 3 is appended to yours, 4 is appended to theirs, and mine is printed.
      code:
        language: python
        source: |
          mine = [1, 2]
          yours = mine
          theirs = mine.copy()
          yours.append(3)
          theirs.append(4)
          print(mine)
    answer: "`[1, 2, 3]`"
    wrong:
      "`[1, 2]`": Line 2 made no copy, so appending through `yours` changes the very same list.
      "`[1, 2, 3, 4]`": The 4 went into a separate list, made by `copy`.
      "`[1, 2, 4]`": It is the other way round. The copy is independent, and the plain assignment shares.
    hint: Draw the arrows. How many lists exist?
    why: There are three names but just two lists. `mine` and `yours` share the one that gains a 3, while the 4 goes into the copy.
  operations:
    match: Each line starts afresh from `dice = [5, 2, 6]`. Match it to the list that results.
    answer:
      "`dice.append(2)`": "[5, 2, 6, 2]"
      "`dice.pop(2)`": "[5, 2]"
      "`dice[2] = 1`": "[5, 2, 1]"
      "`dice.pop(1)`": "[5, 6]"
    hint: In one of these the number in round brackets is a value. In the others it is a position.
    why: "`append` takes the value to add, but `pop` takes an index. So `pop(2)` removes the 6, and it is `pop(1)` that removes the 2."
