takeaway: Listeners assume that a speaker is being cooperative, and so read meaning into what she could have said but did not.
keywords: [implicature, pragmatics, Grice, hint, reading between the lines, sarcasm, indirect, conversation]
steps:
  party:
    title: An answer that is not there
    text: You ask, "Are you coming to the party?" Your friend replies, "I have an exam tomorrow." She has said nothing about the party. How do you know that she means no?
    reveal: You assume that her reply is **relevant**, and work out how. A meaning conveyed like this, without being stated, is an **implicature**.
  maxims:
    text: The philosopher Paul Grice argued that conversation runs on an assumption of cooperation. We expect speakers to say what is **true**, to say **enough** but no more, to be **relevant** and to be **clear**. When someone openly fails to, we look for the reason.
  flouting:
    match: Each speaker openly breaks one expectation in order to hint at something. Which one?
    answer:
      “Lovely weather!”, in a hailstorm: Be truthful
      A job reference that says only “He is punctual”: Say enough
      “Nice curtains”, when asked about a divorce: Be relevant
      “Time for the V-E-T”, near the dog: Be clear
    hint: Ask what is odd about each, if taken at face value.
    why: The listener repairs each oddity with a hidden message. The weather is awful, there is nothing else to praise, change the subject, and don't alert the dog.
  some:
    text: Someone says, "I ate **some** of the biscuits." Strictly, that is true even if he ate the lot. But then he could have said "all", which is just as short and more informative. Since he did not, you conclude that some are left. Find where truth and helpfulness part.
    figure:
      alt: A plate of six biscuits that can be eaten one by one. The word some is true from one to six eaten. The word all is true only at six.
      drawing:
        height: 168
        sliders:
          eaten: { label: Biscuits eaten, min: 0, max: 6, step: 1, value: 2 }
        svg: |
          <circle cx=88 cy=84 r=78 fill=white stroke=grey-mid/><circle cx=88 cy=84 r=68 fill=none stroke=blue-mid sw=1.5/>
          <repeat n=6><icon if="i >= eaten" name=cookie x={88+42*sind(60*i)} y={84-42*cosd(60*i)} size=40/></repeat>
          <box x=246 y=54 w=130 h=48 color="{eaten > 0 ? 'green' : 'grey'}">“I ate some”<br/><b>{eaten > 0 ? 'true' : 'false'}</b></box>
          <box x=246 y=114 w=130 h=48 color="{eaten == 6 ? 'green' : 'grey'}">“I ate them all”<br/><b>{eaten == 6 ? 'true' : 'false'}</b></box>
  misleading:
    gap: There were six biscuits. "I ate some" is strictly true, but most misleading, when the number eaten is ___.
    figure: some
    answer: 6
    accept: [six]
    hint: When would a stronger sentence also be true?
    why: With the plate empty, "some" suggests "not all", which is false. You can deceive someone without saying anything untrue.
  ladders:
    text: Many words stand on such ladders of strength. Choosing a lower rung suggests that the higher ones do not apply. That is why "Your essay was good" can disappoint someone who was hoping for "brilliant".
    figure:
      alt: Three ladders. From bottom to top, they read some, most, all. Then warm, hot, boiling. Then passable, good, brilliant.
      drawing:
        height: 160
        let: { words: [some, most, all, warm, hot, boiling, passable, good, brilliant] }
        svg: |
          <arrow from=28,150 to=28,10 color=muted/><text x=12 y=80 rotate=-90 color=muted>stronger</text>
          <repeat n=3 as=ladder><path d="M{48+ladder*92} 8V154m76 0V8" color=brown-mid sw=5/><repeat n=3><path d="M{48+ladder*92} {136-i*46}h76" color=brown-mid sw=5/><text x={86+ladder*92} y={121-i*46} bold>{words[ladder*3+i]}</text></repeat></repeat>
  forecast:
    sort: Order these so that using each one suggests that the speaker could not honestly use the next.
    answer: [It might rain, It will probably rain, It will certainly rain]
    ends: [Weakest, Strongest]
    hint: Which ones would still be true if rain were guaranteed?
    why: Whatever is certain is also probable and possible. So a forecaster who says only "might" implies that she cannot say more.
  cancel:
    title: The take-it-back test
    text: An implicature can be **cancelled** without contradiction. "I ate some, in fact all of them" makes sense. What a sentence literally commits you to cannot be. "I ate some, in fact none of them" is nonsense.
  only-implied:
    tap: Someone says, "Lena sold her bike and moved to Lima." Which of these is only an implicature?
    answer: She sold the bike before she moved
    wrong:
      Someone bought the bike: Try adding "but nobody bought it". That contradicts *sold*.
      She went to live in Lima: Denying that would contradict the sentence.
      The bike changed owner: That is part of what selling means.
    hint: Try denying each one straight after the sentence.
    why: You can add "but not in that order". We simply assume that a clear speaker tells events in sequence.
  advert:
    tap: An advert says, "No toothpaste cleans better than ours." Tests show that all brands clean equally well. What is the status of the advert?
    answer: True, although its implicature is false
    wrong:
      False, because theirs is not the best of all: It never says so. It says only that none is better.
      True, and it suggests nothing further: Nobody would pay to announce a tie, so listeners infer more.
    hint: Separate what the words require from why anyone would say them.
    why: Listeners assume that the claim is worth making, and hear "ours is the best". The advertiser is committed only to the literal words.
