takeaway: A ghazal is a string of independent couplets that all arrive at the same refrain, so the pleasure lies in how each one gets there.
keywords: [ghazal, Hafez, Ghalib, refrain, radif, couplet, Persian poetry, Urdu poetry, repetition]
steps:
  audience:
    title: Finishing a stranger's line
    icon: studio-microphone
    text: At a poetry gathering in Lahore or Delhi, a poet recites a brand-new poem. Before a line is over, the audience is calling out its last words. How can they know?
    reveal: It is a **ghazal** (roughly "GUZ-zle"), and every couplet ends with the same words.
  hafez:
    text: |-
      Hafez of Shiraz wrote this in Persian in the 1300s:

      *Lost Joseph will come home to Canaan. Do not grieve.*
      *The house of sorrows will become a rose garden. Do not grieve.*

      A later couplet runs:

      *Though the way is dangerous and the goal far off,*
      *there is no road without an end. Do not grieve.*
  predict:
    tap: Both lines of Hafez's first couplet end "Do not grieve". In a later couplet, only the second line does. He starts a new one about a flood. What can a listener safely predict?
    answer: How its second line will end
    wrong:
      How its first line will end: After the opening couplet, the first line is free.
      How both of its lines will begin: It is the endings that repeat in a ghazal.
    hint: Which position is the same in both couplets so far?
    why: You know the destination but not the route. The worse the flood sounds, the more you wonder how he will reach comfort in one line.
  necklace:
    text: The refrain is the **radif**. It ends both lines of the first couplet, to teach it to the audience, and afterwards only the second line. The couplets need share no story or even mood. They are often compared to pearls on one thread. Slide along four of Hafez's.
    figure:
      alt: Four pearls on a thread show a rose, a wave, a camel and a candle. Their couplets concern a lost son, a flood, a long road and the poet's own poverty. Each ends "Do not grieve".
      caption: Four couplets of the poem, in summary.
      drawing:
        height: 190
        sliders:
          pearl: { label: Couplet, stages: [Joseph, The flood, The road, The last] }
        let:
          icons: [rose, water-wave, camel, candle]
          heights: [44, 70, 70, 44]
          summaries: ['A lost son will return, and sorrow will flower.', 'A flood may sweep all away, but Noah is your pilot.', 'The way is dangerous, but every road ends.', 'Hafez, poor and alone in the dark, you still have prayer.']
        svg: |
          <path d="M4 12 Q160 134 316 12" color=orange sw=3/><repeat n=4><circle cx={52 + i*72} cy={heights[i]} r="{i == pearl ? 31 : 23}" color="{i == pearl ? 'teal' : 'grey'}"/><icon name={icons[i]} x={52 + i*72} y={heights[i]} size="{i == pearl ? 38 : 26}"/></repeat><text x=160 y=132 w=280>{summaries[pearl]}</text><text x=160 y=170 size=18 bold color=orange>Do not grieve.</text>
  swap:
    tap: Slide through the couplets. A scribe accidentally swaps the flood and the road. What happens to the poem?
    figure: necklace
    answer: Very little, since each couplet is complete in itself
    wrong:
      Its story no longer makes sense: There is no story. The flood does not cause the journey.
      The audience can no longer predict the refrain: Both couplets still end in the same words.
    hint: Does either couplet need anything from the other?
    why: Old manuscripts of Hafez really do disagree about the order of couplets. The refrain holds the poem together, not a plot.
  count-refrains:
    estimate: A ghazal has seven couplets and follows the usual pattern. How many times is its refrain heard?
    answer: 8
    unit: times
    tolerance: 0
    hint: The opening couplet is a special case.
    why: It comes twice in the first couplet and once in each of the other six, which makes 8.
  ghalib:
    text: |-
      Just before the refrain comes a rhyme, the **qafiya**. Ghalib, writing in Urdu in nineteenth-century Delhi, took the refrain *kyā hai*, "what is". He begins:

      *Foolish heart, what is the matter with you?*
      *For this pain, after all, what is the cure?*

      In Urdu, both lines end with the refrain.
    audio:
      - { label: The first couplet, alt: 'dil-e nādāṅ tujhe huā kyā hai, ākhir is dard kī davā kyā hai', say: 'दिल-ए-नादाँ तुझे हुआ क्या है, आख़िर इस दर्द की दवा क्या है', language: hi-IN }
    figure:
      alt: Three couplets. Both lines of the first, and the second line of the others, end in a rhyme on ā followed by kyā hai. The rhyme words are huā, davā, mājrā and burā. The last couplet holds the name Ghalib.
      caption: The first, second and last couplets.
      drawing:
        height: 214
        let: { tops: [28, 54, 92, 118, 156, 182], rhymes: [huā, davā, x, mājrā, x, burā] }
        svg: |
          <text x=208 y=13 bold color=teal>rhyme</text><text x=277 y=13 bold color=orange>refrain</text>
          <repeat n=6><rect x=8 y={tops[i] + 6} w="{i == 2 ? 304 : i == 4 ? 228 : 164}" h=10 rx=5 fill=line/><g if="i != 2 and i != 4"><rect x=178 y={tops[i]} w=60 h=22 rx=6 fill=teal-soft/><text x=208 y={tops[i] + 11}>{rhymes[i]}</text><rect x=242 y={tops[i]} w=70 h=22 rx=6 fill=orange-soft/><text x=277 y={tops[i] + 11} bold>kyā hai</text></g></repeat><text x=277 y=167 bold color=purple>Ghalib</text>
  fill-rhyme:
    gap: 'An English ghazal opens with lines ending "the rain at night" and "a train at night". A later couplet could properly end "the ___".'
    answer: lane at night
    wrong: [road at night, lane at dawn, fading light]
    hint: One part must be repeated exactly, and the word before it must rhyme.
    why: '"At night" is the refrain, and rain, train and lane are the rhyme. Listeners who know both can often guess the whole ending a moment early.'
  signature:
    icon: fountain-pen
    text: A good poet makes the refrain mean something new each time. Ghalib's "what is" sounds tender, then baffled, then cheeky. By custom the last couplet includes the poet's own name, and his says, "I grant that Ghalib is worth nothing. But if you get him free, what is the harm?"
  shifting-word:
    match: A ghazal has the refrain "left". Match each ending to the sense that it gives the word.
    answer:
      I turned to speak, and found that she had left: Went away
      Of all that bread, a single crust is left: Remains
      The wise went right, and so of course I went left: A direction
    hint: Try replacing the word in each line.
    why: The ear gets the same sound while the mind gets a surprise. That keeps a refrain from going stale.
  order-couplets:
    sort: These are the line endings of three couplets from a ghazal by a poet called Mina. Put them in order.
    answer: [… the door again / … the shore again, … a cup of tea / … and pour again, '… be quiet, Mina / … no more again']
    ends: [Opening, Closing]
    hint: One couplet teaches the refrain, and one is signed.
    why: Only the opening has the refrain on both lines, and the name marks the close. Whatever lies between could come in any order.
