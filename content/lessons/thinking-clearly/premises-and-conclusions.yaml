takeaway: An argument offers premises as reasons to believe a conclusion, and you find the conclusion by asking which claim the others support.
keywords: [argument, premise, conclusion, reason, logic, critical thinking, therefore, because, debate]
steps:
  quarrel:
    title: Is this an argument?
    icon: speaking-head
    text: |-
      "Someone is at home." "No, the house is empty." "It is not!" "It is!"
    reveal: To a philosopher, **not yet**. It is only a quarrel. It becomes an argument when somebody gives a reason, such as "Look, there's smoke coming from the chimney."
  holding-it-up:
    text: The claim that you are asked to believe is the **conclusion**. The reasons offered for it are the **premises**. Laying them out shows you where to push. Perhaps that is steam, or perhaps these people do leave fires burning. Try doubting each premise.
    figure:
      alt: A slab reading "Someone is at home" rests on two pillars, "A fire is burning" and "They never leave a fire alone". When either pillar is doubted, that end of the slab drops.
      drawing:
        height: 214
        sliders:
          doubt: { label: Doubt, stages: [Neither premise, First premise, Second premise], value: 0 }
        let:
          premises: [A fire is burning, They never leave a fire alone]
        svg: |
          <rect x=6 y=186 w=308 h=6 rx=3 fill=grey-mid/>
          <text x=84 y=204 bold color=blue>Premise 1</text><text x=236 y=204 bold color=blue>Premise 2</text>
          <repeat n=2>
            <g if="doubt != i + 1">
              <rect x={34 + i*152} y=86 w=100 h=10 rx=2 fill=blue-mid/><rect x={34 + i*152} y=176 w=100 h=10 rx=2 fill=blue-mid/>
              <rect x={40 + i*152} y=96 w=88 h=80 fill=blue-soft/>
              <text x={84 + i*152} y=136 w=80>{premises[i]}</text>
            </g>
            <path if="doubt == i + 1" d="M{84 + i*100} 186 l6 -14 l14 4 l3 10Z M{112 + i*100} 186 l8 -18 l16 18Z" fill=blue-mid/>
          </repeat>
          <g transform="translate({doubt == 0 ? 160 : doubt == 1 ? 133 : 187} {doubt == 0 ? 63 : 98}) rotate({doubt == 0 ? 0 : doubt == 1 ? -38 : 38})">
            <rect x=-112 y=-22 w=224 h=44 rx=4 color=orange/>
            <text x=0 y=0><b>Conclusion</b><br/>Someone is at home</text>
          </g>
  lost-support:
    tap: Doubt the second premise here. Suppose that this family often goes out with the fire lit. What follows about "Someone is at home"?
    figure: holding-it-up
    answer: It might be true, but this no longer shows it
    wrong:
      It must be false, so the house is certainly empty: Losing a reason for a claim does not prove the opposite. They could still be in.
      It is still proved by the fire: The fire pointed to a person only together with the second premise.
    hint: Separate what is so from what you have been given reason to believe.
    why: The two premises work as a pair, so losing either brings the argument down. The house may be occupied all the same. You would need another reason to think so.
  spot-the-argument:
    tap: Which of these is an argument, in the philosopher's sense?
    answer: The ice is thin, so you should stay off it.
    wrong:
      Stay off that ice, and I mean it!: This is an order. Force is no substitute for a reason.
      We walked to the lake, and then we went skating.: This reports two events. Neither is offered as a reason to believe the other.
      Skating is easily the finest sport of all.: This is a bare opinion, with nothing holding it up.
    hint: Look for one claim that is offered in support of another.
    why: Thin ice is given as a reason for keeping off. An argument needs no anger and no opponent, only a claim and some support.
  therefore-test:
    text: A conclusion can come first, last or in the middle. **So** and **therefore** often introduce one, while **because** and **since** introduce premises. With no such signpost, put "therefore" between the claims, try it both ways round, and hear which makes sense.
    figure:
      alt: "\"Kofi is a pilot, therefore he can read a map\" makes sense. \"Kofi can read a map, therefore he is a pilot\" does not."
      drawing:
        height: 140
        svg: |
          <box x=52 y=34 w=96 h=50 color=blue>Kofi is a pilot</box><arrow from=106,40 to=176,40 color=green>therefore</arrow><box x=230 y=34 w=96 h=50 color=orange>He can read a map</box>
          <path d="M290 34 l8 9 l14 -19" color=green sw=4/>
          <box x=52 y=106 w=96 h=50 color=blue>Kofi can read a map</box><arrow from=106,112 to=176,112 color=red dashed>therefore</arrow><box x=230 y=106 w=96 h=50 color=orange>He is a pilot</box>
          <path d="M292 97 l18 18 m0 -18 l-18 18" color=red sw=4/>
  take-it-apart:
    match: Match each part of this remark to its job.
    text: |-
      "What a morning! We should take the train. After all, the road is flooded."
    answer:
      We should take the train: Conclusion
      The road is flooded: Premise
      After all: Signpost to a reason
      What a morning!: No part of the argument
    hint: Try "therefore" between the two claims, in both directions.
    why: The road is flooded, therefore we should take the train. The reverse makes no sense. Real speech mixes its reasons with remarks that support nothing.
  missing-signpost:
    gap: You touch a cup in an empty room and reason, "Mei must have been here recently, ___ her tea is still warm."
    answer: since
    wrong: [therefore, so, which proves that]
    hint: Which claim can you check directly, and which is being worked out from it?
    why: The warm tea is the evidence, so it needs a word that introduces a premise. Here the conclusion comes first.
  chains:
    icon: link
    text: Once you have supported a conclusion, you can use it as a premise for the next. There is a fire, so someone is at home. Someone is at home, so it is worth knocking. Whole books of philosophy are built this way, one storey on another.
  build-a-chain:
    sort: A tracker in Botswana is reasoning aloud. Order her claims so that each supports the next.
    answer:
      - These lion prints lie on top of this morning's tyre marks
      - A lion passed here today
      - A lion may still be close
      - We should stay in the vehicle
    ends: [First premise, Final conclusion]
    hint: Start with what she can see, and say "therefore" after each claim.
    why: The prints support a recent visit, which supports a nearby lion, which supports staying put. Each middle claim is the conclusion of one step and a premise of the next.
