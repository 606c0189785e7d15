takeaway: A language's future depends on whether children learn it, so revivals succeed by creating new young speakers and places to use it.
keywords: [endangered language, language death, revival, Māori, Hawaiian, Hebrew, language shift, immersion, bilingual]
steps:
  which-is-safer:
    title: Which is in more danger?
    text: One language has 200,000 speakers, nearly all over sixty. Another has just 2,000, including every child in its valley. Of the world's 7,000 or so languages, about 40% are endangered. Which of these two is more likely to be among them?
    reveal: The big one. What matters most is not the number of speakers, but whether **children** are learning it.
  three-generations:
    text: Languages seldom vanish because their speakers die out. More often, families **shift** to a language that brings jobs or avoids punishment. Many Indigenous children were beaten at school for speaking their own, and later chose to spare their children. Three generations can be enough.
    figure:
      alt: A grandmother speaks only the old language. Her son speaks both. His child speaks only the new one.
      drawing:
        height: 150
        let: { people: [old-woman, man, child], names: [Grandparent, Parent, Child] }
        svg: |
          <repeat n=3><icon name={people[i]} x={56+i*104} y=94 size=58/><text x={56+i*104} y=137 bold>{names[i]}</text></repeat>
          <rect x=14 y=4 w=188 h=24 rx=12 fill=teal-mid/><text x=108 y=16 color=black bold>Old language</text><rect x=118 y=32 w=188 h=24 rx=12 fill=orange-mid/><text x=212 y=44 color=black bold>New language</text>
  danger:
    sort: Order these communities by how endangered their language is.
    answer:
      - Children use it in the playground
      - Parents speak it, but children answer in another language
      - Only grandparents converse in it
      - A few elders recall some phrases
    ends: [Safest, Most endangered]
    hint: Find the age of the youngest fluent speaker.
    why: Scales of endangerment are built mainly on this question. Each step is roughly one generation further from the last child who learnt it.
  model:
    text: Here is a simple model, in which each generation passes the language to a fixed share of its children. Lower that share, and then move forward in time. Notice how healthy the total looks at first, while the older generations are still alive.
    figure:
      alt: Three bars show speakers among grandparents, parents and children. All start at 1,000. With incomplete transmission, the children's bar shrinks first.
      caption: A model with equal-sized generations.
      drawing:
        height: 130
        sliders:
          share: { label: Children who learn it, min: 0, max: 100, step: 10, value: 50, unit: '%' }
          elapsed: { label: Generations later, min: 0, max: 3, step: 1, value: 1 }
        let: { names: [Grandparents, Parents, Children], rate: share/100 }
        readouts: { All speakers: '{round(1000*(rate^elapsed+rate^max(0,elapsed-1)+rate^max(0,elapsed-2)))}' }
        svg: |
          <repeat n=3><text x=96 y={25+i*40} anchor=end bold>{names[i]}</text><rect x=104 y={10+i*40} w=170 h=30 rx=4 fill=line/></repeat>
          <repeat n=3><rect x=104 y={10+i*40} w={170*rate^max(0,elapsed+i-2)} h=30 rx=4 fill=teal-mid/><text x=314 y={25+i*40} anchor=end>{round(1000*rate^max(0,elapsed+i-2))}</text></repeat>
  hidden-loss:
    estimate: Three equal generations all speak a language. Then transmission stops completely. One generation later, what percentage of the original number of speakers does a census still find?
    figure: model
    answer: 67
    unit: '%'
    tolerance: 0.04
    hint: Which of the three living generations learnt it before the break?
    why: Two generations out of three still speak it. A head count looks reassuring long after the damage is done.
  nests:
    title: Skip a generation
    text: By the 1970s, few Māori children in New Zealand spoke Māori, and many parents could not teach them. But the grandparents could. From 1982, **language nests** put elders together with preschool children, speaking only Māori all day. Hawaiians adopted the idea, and both languages gained thousands of young speakers.
  best-plan:
    tap: A language has 300 fluent speakers, all elderly. Which project is most likely to produce new fluent speakers?
    answer: Daily childcare run by the elders
    wrong:
      Bilingual road signs throughout the region: Signs raise a language's status, but nobody learns to converse from them.
      One lesson a week in every secondary school: That gives about 40 hours a year, far too few for fluency.
      A large online dictionary: It is a valuable record, but it does not make anyone speak.
    hint: Count the hours of real conversation that each provides.
    why: Immersion gives over a thousand hours a year, at the age when languages are learnt most readily.
  growing-up:
    timeline: The Hawaiian revival had to grow along with its first children. Put its milestones in order.
    answer:
      Hawaiian is barred as a language of schooling: 1896 CE
      The first immersion preschool opens: 1984 CE
      Immersion primary classes begin: 1987 CE
      The first immersion pupils finish secondary school: 1999 CE
    hint: Start with the cause of the decline, and then follow one child.
    why: Parents had to campaign for each stage as their children reached it. Some of those pupils now raise their own families in Hawaiian.
  sleeping:
    text: Even a language with no native speakers can return, if it is well recorded. Hebrew lived for some 1,700 years mainly in prayer and writing, and is now the mother tongue of millions. No other revival has matched that, but Wampanoag, in Massachusetts, is being spoken again from old documents.
    audio:
      - { label: A new Hebrew word, alt: "makh-SHEV, computer, built on the ancient root for thinking", say: מחשב, language: he-IL }
  remedies:
    match: Match each community's situation to its most pressing step.
    answer:
      No speakers, but many old texts: Rebuild the language from documents
      Five speakers, and nothing written down: Record them, and pair them with apprentices
      Pupils are fluent, but use it only in class: Create places to use it outside school
    hint: Ask what each one lacks, and what it could soon lose.
    why: A language needs knowledge, new speakers and reasons to speak. The aim is usually to be bilingual, rather than to give up the wider language.
