takeaway: The Nyāya school held that the word of a knowledgeable, honest speaker is a basic source of knowledge, which needs checking only when there is reason for doubt.
keywords: [testimony, Nyaya, Indian philosophy, trust, experts, pramana, hearsay, sources, taking someone's word]
steps:
  birthday:
    title: When were you born?
    icon: birthday-cake
    text: You were there, but you do not remember it. You cannot work it out by reasoning. Your certificate is only somebody's word in writing. So do you really know your own birthday?
    reveal: If you do, then **being told** can give knowledge. The same goes for nearly all the history and science that you know.
  sources:
    text: India's **Nyāya** school, whose founding text is nearly 2,000 years old, lists four sources of knowledge, or *pramāṇas*. They are perception, inference, comparison and **testimony**. Its stock example of inference is knowing that a hill is on fire from its smoke.
    figure:
      alt: A fire burns behind a hill. One person beside it sees the flames. A second, across the hill, sees only smoke. A third is told "Fire!"
      drawing:
        height: 170
        svg: |
          <rect w=320 h=144 fill=#DCEAF0/><repeat n=5><circle cx={72 + i*9} cy={88 - i*17} r={8 + i*2.5} fill=#8D919B opacity=0.7/></repeat><path d="M0 144 V134 H84 Q128 20 176 134 H320 V144Z" fill=#7FA05A/><icon name=fire x=68 y=116 size=36/><repeat n=3><g transform="translate({i == 0 ? 26 : 124 + i*80} 96)"><circle r=8 fill=#9A6540/><path d="M-11 40 q0 -31 11 -31 t11 31Z" fill=#D9772B/></g></repeat><arrow from=194,88 to=128,32 dashed color=black sw=1.2/><path d="M224 62 h46 v24 h-36 l-16 8 l6 -10Z" fill=white/><text x=247 y=74 bold color=black>Fire!</text><g bold size=12><text x=40 y=158>Perception</text><text x=198 y=158>Inference</text><text x=282 y=158>Testimony</text></g>
  which-source:
    match: Match each way of learning about an elephant to its source of knowledge.
    answer:
      It is standing in front of you: Perception
      There are huge round footprints: Inference
      A forester says that one has passed: Testimony
    hint: Is it the thing, a natural sign of it or a sentence about it?
    why: A footprint cannot lie or be mistaken. A sentence comes from a mind, and so needs conditions of its own.
  authority:
    icon: speaking-head
    text: Not just any words count. The speaker must be trustworthy, which means **knowing** the matter and **wanting to convey it** as it is. The commentator Vātsyāyana adds that this applies equally to sages and to foreigners. Authority comes from knowledge and sincerity, not from rank.
  whom:
    tap: You need to know whether a river can be forded today. Who is the trustworthy speaker, by Nyāya's definition?
    answer: A friendly goatherd who has just crossed
    wrong:
      An honest scholar who has never seen the river: He is sincere and learned, but does not know this matter.
      A ferryman who needs your fare: He knows, but may not wish to tell it as it is.
    hint: Two conditions must both be met.
    why: She has the knowledge and no motive to distort it. Being an authority is always relative to a subject.
  reduction:
    text: Buddhist and Vaiśeṣika rivals said that testimony is merely inference. This speaker has been right before, so she is probably right now. David Hume later agreed. That is **reductionism**. But how would you establish the track record? See how few reports you could confirm by yourself.
    figure:
      alt: Of forty things that you have been told, at first most seem confirmed. When confirmation by other people, and then by books and instruments taken on trust, is excluded, only three remain.
      caption: An illustration, not a survey.
      drawing:
        height: 140
        sliders:
          strictness: { label: Checks allowed, stages: [Any source, No asking people, Only my own senses] }
        let: { counts: [36, 22, 3] }
        readouts: { Confirmed: '{counts[strictness]} of 40' }
        svg: |
          <repeat n=40><g transform="translate({8 + (i % 10)*31} {8 + floor(i/10)*33})"><path d="M4 0 h18 q4 0 4 4 v12 q0 4 -4 4 h-10 l-7 6 v-6 q-5 0 -5 -4 v-12 q0 -4 4 -4Z" fill="{(i*7) % 40 < counts[strictness] ? 'teal-mid' : 'line'}"/><path if="(i*7) % 40 < counts[strictness]" d="M8 10 l4 4 l7 -8" stroke=black fill=none/></g></repeat>
  circular:
    gap: Tighten the checks. A reductionist has to use the strictest setting, because confirming a report by looking in a book relies on ___.
    figure: reduction
    answer: more testimony
    wrong: [direct perception, pure logic]
    hint: What is a book?
    why: Your own checks cover a tiny, local sample. And you had to trust others even to learn the language in which the reports are made.
  default:
    text: So Nyāya treats testimony as a source in its own right, like sight. If the speaker knows and you understand, you normally come to know, with no argument needed. You investigate when there is a **specific** reason for doubt. Critics reply that this makes life too easy for rumours.
  chain:
    estimate: A report passes through five tellers. Each has a 90% chance of passing it on intact. What is the chance that all five do so?
    answer: 59
    unit: '%'
    tolerance: 0.04
    hint: Multiply the chances together.
    why: 0.9⁵ is about 0.59. Testimony passes knowledge along, so it needs someone at the start who knew in another way, and sound links after that.
  independent:
    sort: All these witnesses are equally reliable. Order the evidence that a bridge is down.
    answer: [Ten people repeat a rumour started by a guess, One person saw it, Three people saw it separately]
    ends: [Weakest, Strongest]
    hint: Count the contacts with the bridge, not the voices.
    why: Repetition cannot create knowledge that nobody had. A thousand shares of one post are still a single source.
  child:
    tap: A two-year-old is told that the stove is hot, and seems thereby to know it. Why is this awkward for the view that testimony is an inference from track records?
    answer: She knows without being able to make the inference
    wrong:
      She might have been told something false: Both views allow that speakers can mislead.
      She could touch it and find out: She could, but she seems to know already.
    hint: What does that view require of the hearer?
    why: Those who depend most on others' word are least able to audit it. Trust seems to come first, and checking is learned later.
