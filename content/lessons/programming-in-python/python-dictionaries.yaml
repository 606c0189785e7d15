takeaway: A dictionary stores each value under a unique key, so you find things by what they are called instead of by their position.
keywords: [Python, dictionary, dict, key, value, lookup, counting, tally, KeyError]
steps:
  lockers:
    title: How many limes are left?
    text: A market stall could keep its stock as `[5, 30, 7]`, but you would have to remember which number is which. A **dictionary** labels each **value** with a **key**. Put the key in square brackets, where an index would go, and out comes its value.
    figure:
      alt: A chest with three drawers labelled yam, lime and kiwi. The lime drawer is pulled out and shows 30, the value of stock["lime"].
      drawing:
        height: 208
        svg: |
          <rect x=2 y=10 w=316 h=38 rx=10 fill=surface/>
          <text x=160 y=29 mono size=12>stock = {{"yam": 5, "lime": 30, "kiwi": 7}}</text>
          <rect x=16 y=64 w=136 h=132 rx=6 fill=brown-mid/><path d="M28 196v7M140 196v7" stroke=brown-mid sw=7/>
          <rect x=24 y=72 w=120 h=34 rx=4 fill=white opacity=0.4/><rect x=24 y=154 w=120 h=34 rx=4 fill=white opacity=0.4/>
          <rect x=24 y=113 w=120 h=34 rx=4 fill=black opacity=0.55/>
          <path d="M24 118l22 6v32l-22 -10ZM144 116l22 8h-22Z" fill=green-mid opacity=0.75/>
          <rect x=46 y=122 w=120 h=34 rx=4 fill=green-mid/>
          <g mono bold color=black><text x=84 y=89>"yam"</text><text x=106 y=139>"lime"</text><text x=84 y=173>"kiwi"</text></g>
          <arrow from=172,139 to=218,139 color=green/>
          <text x=244 y=98 mono>stock["lime"]</text>
          <circle cx=246 cy=139 r=23 color=green/><text x=246 y=139 size=19 bold>30</text>
  no-positions:
    tap: 'With `heights = {"Fuji": 3776, "Kenya": 5199}`, which expression gives 3776?'
    answer: '`heights["Fuji"]`'
    wrong:
      "`heights[0]`": Python would look for a key called 0. A dictionary is not indexed by position.
      '`heights["fuji"]`': Keys must match exactly, capitals included.
      "`heights[Fuji]`": Without quotation marks, Python looks for a variable of that name.
    hint: Give the dictionary exactly the key that it was given.
    why: The key is a string with a capital F. Asking for a key that the dictionary lacks stops the program with a `KeyError`.
  one-per-key:
    text: Assignment does two jobs. `stock["fig"] = 9` adds a new key. `stock["lime"] = 25` finds that the key exists, and **replaces** its value. So a key can never appear twice, although two keys may well hold the same value.
  key-count:
    estimate: Starting from an empty dictionary, a program runs `ages["Mei"] = 14`, `ages["Omar"] = 15`, `ages["Mei"] = 15` and `ages["Ana"] = 14`. How many entries are there?
    answer: 3
    unit: entries
    tolerance: 0
    hint: Which must be unique, the keys or the values?
    why: The keys are Mei, Omar and Ana. Mei's second assignment overwrote her first. The repeated age of 15 causes no trouble.
  tally:
    text: Dictionaries are ideal for counting things that you cannot list in advance. `counts.get(letter, 0)` means "the value for this key, or 0 if it is missing". Step through the word. A new letter starts a pile, and a familiar one adds to its own.
    figure:
      alt: A loop reads the letters of banana one at a time and stacks a counter on the key for each. At the end b has 1, a has 3 and n has 2.
      drawing:
        height: 222
        sliders:
          readCount: { label: Letters read, min: 0, max: 6, step: 1, value: 4 }
        let: { letters: [b, a, n, a, n, a], columns: [0, 1, 2, 1, 2, 1], levels: [0, 0, 0, 1, 1, 2], hues: [blue, orange, teal] }
        svg: |
          <rect x=4 y=4 w=312 h=90 rx=10 fill=surface/>
          <g mono anchor=start><text x=14 y=19>counts = {{}}</text><text x=14 y=39>for letter in "banana":</text><text x=45 y=59>count = counts.get(letter, 0)</text><text x=45 y=79>counts[letter] = count + 1</text></g>
          <path d="M168 192H310" color=muted/>
          <repeat n=6>
            <text x={20+i*22} y=156 mono size=22 bold color="{i < readCount ? hues[columns[i]] : 'muted'}">{letters[i]}</text>
            <g if="i < readCount"><rect x={176+columns[i]*46} y={164-levels[i]*27} w=36 h=25 rx=6 fill={hues[columns[i]]}-mid/><text x={194+columns[i]*46} y={177-levels[i]*27} color=black bold>{levels[i]+1}</text></g>
          </repeat>
          <repeat n=3><text x={194+i*46} y=207 mono bold if="i < readCount">"{letters[i]}"</text></repeat>
          <arrow from={readCount*22-2},196 to={readCount*22-2},174 if="readCount > 0"/>
  river-tally:
    match: A loop counts the letters of `"mississippi"` into the dictionary `counts`. Match each expression to its result.
    answer:
      '`counts["s"]`': "4"
      '`counts.get("p", 0)`': "2"
      '`counts.get("e", 0)`': "0"
      '`counts["e"]`': KeyError
    hint: The second value given to get is used only when the key is missing.
    why: The word has four of s, two of p and no e. A missing key is an error with square brackets, while `get` falls back on its default.
  chained:
    text: The keys decide which questions are easy. A dictionary from country to capital answers "What is Peru's capital?" at once, even with millions of entries. Going backwards, from Lima to Peru, means checking the values one by one. So use as the key whatever you will **already know**.
    icon: key
  double-lookup:
    gap: 'Given `orders = {"Ira": "tea", "Tao": "soup"}` and `prices = {"soup": 6, "tea": 2, "rice": 4}`, the value of `prices[orders["Tao"]] * 2` is ___.'
    answer: 12
    hint: Start with the inner brackets. Their result is the key for the outer ones.
    why: '`orders["Tao"]` is "soup", and `prices["soup"]` is 6, which is then doubled. A value in one dictionary can be a key in another.'
