takeaway: If determinism is true, your acts follow from the distant past and the laws of nature, and the consequence argument concludes that they are not up to you.
keywords: [determinism, free will, consequence argument, Laplace's demon, fate, choice, randomness, van Inwagen, cause and effect]
steps:
  rewind:
    title: Play it again
    icon: fast-reverse-button
    text: This morning you dithered, and chose tea over coffee. Now rewind the universe to a minute before, with every atom and every thought exactly as it was. Press play. Could you choose coffee this time?
    reveal: If **determinism** is true, no. It says that the state of the world and the laws of nature allow exactly one future.
  toy:
    text: Here is a toy universe. Each row is a moment, and it has one law. A cell is lit if exactly one of the two cells diagonally above it was lit. The ringed cell is your choice, tea if lit and coffee if dark. You can change only the beginning.
    figure:
      alt: One lit cell in the top row spreads into a branching triangular pattern over eight rows. A ringed cell in the bottom row is lit or dark depending on where the first cell is.
      drawing:
        height: 176
        sliders:
          start: { label: First lit cell, min: 8, max: 12, step: 1, value: 9 }
        let: { pascal: [1, 0, 0, 0, 0, 0, 0, 0, 1, 1, 0, 0, 0, 0, 0, 0, 1, 0, 1, 0, 0, 0, 0, 0, 1, 1, 1, 1, 0, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0, 1, 1, 0, 0, 1, 1, 0, 0, 1, 0, 1, 0, 1, 0, 1, 0, 1, 1, 1, 1, 1, 1, 1, 1] }
        readouts: { You choose: "{start % 2 == 1 ? 'tea' : 'coffee'}" }
        svg: |
          <text x=160 y=10 size=12 color=muted>Long before your birth</text><rect x=8 y=22 w=304 h=128 fill=#1F2740/><repeat n=18><path d="M{24 + i*16} 22 v128" stroke=white opacity=0.12 sw=1/></repeat><repeat n=7><path d="M8 {38 + i*16} h304" stroke=white opacity=0.12 sw=1/></repeat><text x=160 y=166 size=12 color=muted>This morning</text><repeat n=64><rect if="pascal[i] == 1" x={9 + (start - 1 - floor(i/8) + 2*(i % 8))*16} y={23 + floor(i/8)*16} w=14 h=14 rx=2 fill=#F2C14E/></repeat><circle cx=160 cy=142 r=12 fill=none stroke=#FF6B6B sw=3/>
  what-it-takes:
    tap: In this toy universe you chose tea. With the law unchanged, what would it take for you to choose coffee?
    figure: toy
    answer: A different first row
    wrong:
      More effort in the last row: The last row has no spare freedom. It follows from the one above.
      A second run from the same start: The same start gives the same pattern every time.
    hint: Find a way to make the ringed cell go dark.
    why: To differ now, the world must have differed a moment ago, and so on all the way back.
  argument:
    text: |-
      Peter van Inwagen's **consequence argument** builds on that:

      1. If determinism is true, my acts follow from the distant past and the laws.
      2. I have no choice about the distant past.
      3. I have no choice about the laws.

      So, if determinism is true, I have no choice about my acts.
  transfer:
    gap: The argument relies on a rule. If I have no choice about an earthquake, and no choice about its causing a wave, then I have ___ about the wave.
    answer: no choice
    wrong: [some choice, no knowledge, no feelings]
    hint: The rule passes something along from cause to effect.
    why: Powerlessness seems to transfer. Critics suspect that the rule fails in just one kind of case, when the chain runs through your own deliberation.
  not-fate:
    text: Determinism is not **fatalism**, the idea that an outcome will arrive whatever you do. In a determined world your decisions are real causes, and different ones would have had different results. It is just that the decisions have causes too.
    figure:
      alt: Under fatalism, studying and not studying both lead to the same result. Under determinism, the past leads to studying, which leads to passing, while an untaken path leads from idling to failing.
      drawing:
        height: 212
        svg: |
          <text x=6 y=48 anchor=start bold color=orange>Fatalism</text><box x=156 y=24 w=70 color=orange>Study</box><box x=156 y=70 w=70 color=orange>Idle</box><box x=276 y=47 w=70 color=orange>Pass</box><arrow from=194,26 to=238,42/><arrow from=194,68 to=238,52/><path d="M6 100 H314" color=line sw=1/><text x=6 y=186 anchor=start bold color=blue>Determinism</text><box x=42 y=134 w=70 color=blue>Past</box><box x=156 y=134 w=70 color=blue>Study</box><box x=276 y=134 w=70 color=blue>Pass</box><arrow from=80,134 to=118,134/><arrow from=194,134 to=238,134/><g opacity=0.6><box x=156 y=184 w=70 color=grey>Idle</box><box x=276 y=184 w=70 color=grey>Fail</box><arrow from=194,184 to=238,184 dashed/></g>
  lazy:
    tap: '"It is already determined whether I will recover, so there is no point in seeing a doctor." What is the error?'
    answer: Recovery may be determined to come through the visit
    wrong:
      Illness is one of the things that are not determined: The reasoning fails even if everything is determined.
      Seeing a doctor would break the chain of causes: The visit would be one more link in it.
    hint: Does a fixed outcome have to be independent of what comes before?
    why: The Stoic Chrysippus gave this answer over 2,000 years ago. The means are fixed together with the end.
  chance:
    icon: game-die
    text: Is determinism true? Nobody knows. On some interpretations, quantum physics involves real chance. But suppose that a random event in your brain tips you towards coffee in some replays and tea in others. You do not control that event either. Chance seems to give you alternatives without giving you a say.
  replays:
    estimate: Suppose that, with all her reasons and character fixed, Alice has a 30% chance of lying. Her moment of choice is replayed 1,000 times. About how many times does she tell the truth?
    answer: 700
    unit: times
    tolerance: 0.05
    hint: Take the remaining share of the replays.
    why: About 700, with nothing about her beforehand to distinguish those runs from the other 300. Van Inwagen, who believes in free will, admitted that this looks like luck.
  positions:
    match: '"Libertarians" believe in a freedom that needs determinism to be false. "Compatibilists" think that freedom can coexist with it. Match each response to its name.'
    answer:
      The argument works and we are determined, so unfree: Hard determinism
      The argument works and we are free, so undetermined: Libertarianism
      The argument fails, so we could be both: Compatibilism
    hint: Check first whether the speaker accepts the conflict.
    why: The consequence argument claims only that you cannot have both. It does not say which one to give up.
