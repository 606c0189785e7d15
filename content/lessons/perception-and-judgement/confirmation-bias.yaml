takeaway: We tend to look for evidence that fits our idea, but the useful test is the one that could show it to be wrong.
keywords: [confirmation bias, Wason, 2 4 6, four cards, evidence, testing, beliefs, horoscope, falsify]
steps:
  secret-rule:
    title: Guess my rule
    text: The numbers 2, 4, 6 fit a secret rule. You try 8, 10, 12 and are told that it fits. So does 20, 22, 24. So does 1, 3, 5. What is the rule?
    reveal: "**Any three rising numbers.** When Peter Wason set this puzzle in 1960, only 6 of 29 students were right first time."
  inside-the-circle:
    text: Most people guess "add two", then try only examples that fit their guess. Each yes feels like progress, but they never step outside the small circle, so they cannot discover the big one. Favouring evidence that agrees with you is **confirmation bias**.
    figure:
      alt: A small region for the guess, add two, lies wholly inside a large region for the true rule, rising numbers. The triples 1, 2, 3 and 5, 9, 70 are in the large region only. The triple 6, 4, 2 is outside both.
      drawing:
        height: 200
        svg: |
          <ellipse cx=150 cy=96 rx=144 ry=88 color=teal/>
          <circle cx=100 cy=108 r=58 color=orange/>
          <text x=160 y=32 bold color=teal>True rule: rising</text>
          <text x=100 y=78 bold color=orange>Guess: add 2</text>
          <text x=100 y=102>8, 10, 12</text><text x=100 y=121>20, 22, 24</text><text x=100 y=140>1, 3, 5</text>
          <text x=222 y=86>1, 2, 3</text><text x=216 y=124>5, 9, 70</text>
          <text x=284 y=182 color=muted>6, 4, 2</text>
  doubling:
    gap: The numbers 3, 6, 12 fit a secret rule. You suspect "double each time". To find out whether the real rule is broader than that, you should try ___.
    answer: 3, 6, 7
    wrong: ["5, 10, 20", "1, 2, 4", "50, 100, 200"]
    hint: Which one does your guess say should fail?
    why: The other three all double, so both your guess and a broader rule would say yes. If 3, 6, 7 fits, you have learnt at once that doubling is not the rule.
  four-cards:
    text: These four cards all pair a letter with a number, one on each face. Someone claims that **every card with a vowel has an even number on its back**. Which two must you turn to check? Choose, then slide through them.
    figure:
      alt: Four cards show E, K, 4 and 7. An odd number behind E, or a vowel behind 7, would break the rule. Nothing behind K or 4 could break it.
      drawing:
        height: 176
        sliders:
          cardIndex: { label: Card, stages: [Choose first, E, K, '4', '7'], value: 0 }
        let:
          faces: [E, K, '4', '7']
          notes: [A common choice is E and 4., Turn it. An odd number here would break the rule., Leave it. The rule says nothing about consonants., Leave it. A vowel fits and a consonant does no harm., Turn it. A vowel here would break the rule.]
          hues: [grey, green, grey, grey, green]
        svg: |
          <repeat n=4>
            <rect x={16+i*76} y="{cardIndex == i+1 ? 6 : 18}" w=60 h=84 rx=8 fill=#FFFDF5 stroke="{cardIndex == i+1 ? 'blue-mid' : 'grey-mid'}" sw="{cardIndex == i+1 ? 5 : 1.5}"/>
            <text x={46+i*76} y="{cardIndex == i+1 ? 48 : 60}" size=32 bold color=black>{faces[i]}</text>
          </repeat>
          <box x=160 y=142 w=280 h=50 color={hues[cardIndex]}>{notes[cardIndex]}</box>
  helmets:
    tap: A building site's rule is that anyone on the roof must wear a helmet. You know one fact about each of four workers. Ana is on the roof, Bo is on the ground, Chi wears a helmet and Dev does not. Whom must you check?
    answer: Ana and Dev
    wrong:
      Ana and Chi: Chi has a helmet, so she obeys the rule wherever she is.
      Only Ana: Dev has no helmet. If he is on the roof, the rule is broken.
      All four of them: Nothing that you could learn about Bo or Chi would break the rule.
    hint: Describe a rule-breaker, then ask who might still turn out to be one.
    why: A rule-breaker is on the roof and bare-headed. Only Ana and Dev could be both. This is the card puzzle again, though most people find it easier when it is about catching rule-breakers.
  four-cells:
    text: The bias shapes what you remember too. Suppose that your uncle's knee "predicts rain". He recalls the 12 days when it ached and rain came. But those fill just one cell of four. To judge the knee, you need the days that made no story.
    figure:
      alt: An example diary of 100 days. On 30 aching days there were 12 wet and 18 dry. On 70 days without an ache there were 28 wet and 42 dry.
      caption: An invented diary of 100 days.
      table: |
        _ | Rain @cloud-with-rain | Dry @sun
        Knee ached | 12 @orange | 18
        Knee fine | 28 | 42
  knee:
    estimate: It rained on 40% of the days when this knee ached. On what percentage of the days when it felt fine did it rain?
    figure: four-cells
    answer: 40
    unit: '%'
    tolerance: 0.03
    hint: Use only the bottom row, and find its total first.
    why: It rained on 28 of 70 days, which is also 40%. The knee predicts nothing, although it was "right" twelve times.
  opposite:
    text: Telling people to be fair does little. A question works better. Ask yourself, "If I were wrong, what would I expect to find?" Then go and look in that place.
  where-to-look:
    match: Match each belief to the evidence that its holder is probably overlooking.
    answer:
      My lucky socks win matches: Victories in other clothes
      My dreams foretell events: Nights that matched nothing later
      Leaving college makes you rich: Dropouts who stayed poor
      Old buildings were all made to last: Those that fell down long ago
    hint: Look for the cases that would count against each belief.
    why: Each belief rests on the cases that fit. The cases that do not fit are just as real, but nobody goes looking for them.
