takeaway: Forgetting is fastest just after learning and then slows, and even what seems lost is quicker to learn again.
keywords: [forgetting curve, Ebbinghaus, forget, relearning, savings, memory, revision, rusty]
steps:
  nonsense:
    title: DAX, BOK, YAT
    icon: stopwatch
    text: Around 1880, Hermann Ebbinghaus spent months learning lists of nonsense syllables, until he could recite each perfectly. Then he waited, and measured what was left. Why use nonsense?
    reveal: Real words stir up things that you already know, so some are far easier than others. He wanted every list to **start from nothing**.
  savings:
    text: After a while, he often could not recite a list at all. So he timed how long it took to learn **again**. If relearning was quicker, something must have survived. The share of time saved was his measure of memory.
    figure:
      alt: Learning a list takes 10 minutes. Relearning it takes 7, so 3 minutes, or 30%, are saved.
      caption: An example.
      drawing:
        height: 128
        svg: |
          <text x=10 y=12 anchor=start>First time, <b>10 minutes</b></text><text x=10 y=72 anchor=start>Second time, <b>7 minutes</b></text>
          <repeat n=10><rect x={10+i*30} y=24 w=28 h=28 rx=4 fill=blue-mid/><rect if="i < 7" x={10+i*30} y=84 w=28 h=28 rx=4 fill=blue-mid/><rect if="i > 6" x={11+i*30} y=85 w=26 h=26 rx=4 color=green dashed sw=1.5/></repeat>
          <text x=264 y=72 bold color=green>30% saved</text>
  poem:
    estimate: A poem took you 40 minutes to learn. A year later you cannot recite a line, but you relearn it in 30 minutes. What percentage of the time did you save?
    answer: 25
    unit: "%"
    tolerance: 0.02
    hint: Compare the minutes saved with the original time.
    why: You saved 10 of 40 minutes, or 25%. A memory can be too faint to recall and still be there.
  curve:
    text: Here are his results, the first **forgetting curve**. Step through the delays, and compare the first hour with the whole of the rest of the month. He tested only himself, but later studies have found the same shape again and again.
    figure:
      alt: Savings fall from 100% to 58% after 20 minutes, 44% after an hour, 34% after a day, 25% after 6 days and 21% after 31 days.
      plot:
        sliders:
          s: { label: Delay, stages: [None, 1 hour, 1 day, 6 days, 31 days], value: 1 }
        let: { days: [0, 0.04, 1, 6, 31], saved: [100, 44, 34, 25, 21] }
        x: { min: -1, max: 32, title: Days since learning, ticks: [0, 10, 20, 30] }
        y: { min: 0, max: 105, title: Time saved, unit: "%", ticks: [0, 25, 50, 75, 100] }
        series:
          - points: [[0, 100], [0.014, 58], [0.04, 44], [0.37, 36], [1, 34], [2, 28], [6, 25], [31, 21]]
            fill: true
        points: [["days[s]", "saved[s]", "{saved[s]}%", orange]]
  biggest-drop:
    sort: Use Ebbinghaus's curve to order these stretches of time by how much was lost in each.
    figure: curve
    answer: [From day 6 to day 31, From day 1 to day 6, The first hour]
    ends: [Least lost, Most lost]
    hint: Read the value at both ends of each stretch.
    why: The losses are 4, 9 and 56 points. The shortest stretch lost the most, and the longest lost the least.
  projecting:
    tap: On Monday you learn 40 new words. By Tuesday you can recall 20. With no more study, what is likeliest on Wednesday?
    answer: About 16
    wrong:
      None at all: That assumes a steady loss of 20 a day, but forgetting slows down.
      Exactly 20: It slows, but it does not stop after a day.
      About 30: Without practice, so many lost words are not going to return.
    hint: Think of the shape of the curve after its first plunge.
    why: The weakest memories went first. Those that lasted a day are sturdier, so the second day takes far fewer.
  school-spanish:
    title: Is it really that bad?
    text: The **shape** is general, but the numbers are not. Meaningful, well-practised knowledge fades far more slowly. Harry Bahrick tested hundreds of Americans on the Spanish that they had learnt at school or college. It dropped for the first three to six years, and then held almost steady for decades.
    icon: graduation-cap
  advert:
    tap: An advert cites Ebbinghaus's nonsense-syllable results and says, "You forget two-thirds of everything within a day!" What is the main flaw?
    answer: The rate depends on what you learn, and how well
    wrong:
      Forgetting does not begin for a week: It begins at once, and is fastest at the start.
      Nobody has found such a curve since: The experiment has been repeated, with very similar results.
    hint: Would you forget your friend's wedding as fast as DAX and BOK?
    why: His figure is for meaningless lists, learnt only just well enough. It also measures relearning time, not the share of facts recalled.
  rusty:
    gap: Mei spoke French at school, but feels that it has all gone. She joins a class of true beginners. She will probably learn ___ them.
    answer: faster than
    wrong: [more slowly than, at the same pace as]
    hint: Being unable to recall is one measure of memory. What was the other?
    why: Her old learning will show up as savings. Rusty knowledge is much cheaper to restore than it was to build.
