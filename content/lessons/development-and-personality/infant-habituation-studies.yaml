takeaway: Babies look less at what is familiar and more at what is new, so their looking time reveals which things they can tell apart.
keywords: [babies, infant, habituation, looking time, boredom, newborn, perception, baby experiments]
steps:
  no-words:
    title: How do you question a baby?
    text: A four-month-old cannot speak, point or press a button. You want to know whether she can tell a circle from a square. What can she do that you could measure?
    reveal: She can **get bored**. Babies look away from things that they have seen enough of, and a stopwatch can record it.
    icon: baby
  curve:
    text: Show the same picture again and again, and looks get shorter. This is **habituation**. Then switch the picture. If looking jumps back up, the baby has noticed a difference. Step through the trials.
    figure:
      alt: A baby looks at a circle for 24, 20, 16, 12, 9 and 6 seconds on six trials. On the seventh a square appears, and she looks for 21 seconds.
      caption: Example data.
      drawing:
        height: 196
        sliders:
          trial: { label: Trial, min: 1, max: 7, step: 1, value: 3 }
        let: { lookTimes: [24, 20, 16, 12, 9, 6, 21] }
        svg: |
          <text x=8 y=12 anchor=start color=muted>Seconds spent looking</text>
          <line x1=6 y1=160 x2=314 y2=160 color=muted sw=1/>
          <repeat n=7><g if="i < trial"><rect x={13+i*44} y={160-lookTimes[i]*4.8} w=30 h={lookTimes[i]*4.8} rx=3 fill="{i == 6 ? 'orange-mid' : 'blue-mid'}"/><text x={28+i*44} y={150-lookTimes[i]*4.8} bold>{lookTimes[i]}</text><circle cx={28+i*44} cy=178 r=11 fill=purple-mid if="i < 6"/></g></repeat>
          <rect x=282 y=168 w=20 h=20 fill=purple-mid if="trial == 7"/>
  just-tired:
    tap: A sceptic says that this baby's looks shrink only because she is getting sleepy. Slide through the trials. Which one answers him?
    figure: curve
    answer: Trial 7
    wrong:
      Trial 1: A fresh baby would look for a long time on either explanation.
      Trial 6: A short look here fits sleepiness just as well as boredom.
    hint: Find the result that tiredness could not produce.
    why: A sleepy baby would ignore the square too. Her revived interest shows that she was tired of the circle in particular, so she must have remembered it.
  criterion:
    estimate: A lab switches pictures once a baby's looks fall to half of their average on the first three trials. One baby's first three looks last 30, 22 and 14 seconds. What must they fall to?
    answer: 11
    unit: s
    tolerance: 0.03
    hint: Find the average first.
    why: The average is 66 ÷ 3 = 22 s, and half is 11 s. Babies differ greatly, so each is compared with her own starting level.
  rod:
    text: The method can ask deeper questions. In 1983, four-month-olds were habituated to a rod sliding from side to side behind a block. They never saw its middle. Then the block was removed, and they were shown either one whole rod or two short pieces.
    figure:
      alt: First a rod moves from side to side behind a block that hides its middle. The two test displays are a whole rod, and two pieces with a gap where the block was.
      caption: After Kellman and Spelke.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=4 w=132 h=136 rx=10 fill=surface/><rect x=152 y=4 w=78 h=136 rx=10 fill=surface/><rect x=238 y=4 w=78 h=136 rx=10 fill=surface/>
          <path d="M56 122L84 22M177 122L205 22M263 122L272 90M282 54L291 22" stroke=orange-mid sw=9 stroke-linecap=butt/>
          <rect x=16 y=54 w=108 h=36 rx=3 fill=blue-mid/><rect x=16 y=83 w=108 h=7 fill=black opacity=0.15/>
          <arrow from=94,32 to=126,32 both sw=1.5/><arrow from=72,112 to=104,112 both sw=1.5/>
          <text x=70 y=156 bold>Seen until bored</text><text x=191 y=156 bold>Whole</text><text x=277 y=156 bold>Broken</text>
  rod-result:
    gap: Babies grew bored with a rod moving behind a block. With the block gone, they looked much longer at a broken rod than at a whole one. This suggests that behind the block they had perceived ___.
    answer: one whole rod
    wrong: [two separate pieces, nothing but the block]
    hint: Long looks go to what seems new, and short looks to more of the same.
    why: The broken rod matched what had been visible, yet it was the one that they treated as new. They seem to have joined the two ends into one object.
  sounds:
    text: Similar tests work with sound. Hindi has two kinds of "t" that most English-speaking adults cannot tell apart. Babies in English-speaking homes notice the switch at six months, but mostly fail to at twelve. Babies hearing Hindi keep the ability. Learning a language includes learning what to ignore.
  tokyo:
    timeline: Japanese does not distinguish English "r" from "l". Going by how babies tune in to their own language, order these moments for a child in Tokyo.
    answer: { Hears the difference as well as an American baby: 6 months old, Has begun to ignore the difference: 12 months old, Must work hard to hear the difference again: 12 years old }
    hint: Do babies start as specialists or as generalists?
    why: Babies begin able to hear most of the world's speech contrasts. They sharpen those that their language uses, and let the others fade.
  caution:
    text: A long look shows that a baby noticed *something*. It does not say what. Claims that babies can add up or judge kindness are disputed for this reason, and researchers must rule out simpler differences one by one.
  controls:
    match: Babies look longer after each switch. Match the exciting claim to a duller explanation that must be ruled out.
    answer:
      They can tell 8 dots from 16: One picture has more ink
      They can tell a grin from a frown: One picture shows teeth
      They can tell Swahili from Korean: One speaker has a deeper voice
    hint: What else changed along with the thing being tested?
    why: A good study holds these things equal, by matching total area, hiding the teeth or using one bilingual speaker. Only then does a long look support the claim.
