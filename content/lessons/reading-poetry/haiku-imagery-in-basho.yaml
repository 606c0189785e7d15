takeaway: A haiku sets two concrete images side by side and leaves the reader to feel the connection between them.
keywords: [haiku, Bashō, frog, pond, imagery, Japan, short poem, 5-7-5, season word, senses]
steps:
  frog:
    title: Is that all?
    text: |-
      *An old pond –*
      *a frog jumps in,*
      *the sound of water.*

      That is the whole of Japan's most famous poem, written by Matsuo Bashō in 1686. It mentions one sound. What else does it make you hear?
    reveal: "**The silence.** So small a plop is noticed only where everything is still."
  ripples:
    text: Words that give you something to see, hear, touch, smell or taste are **imagery**. Bashō never says "peaceful". He gives you one thing that has lasted for ages and one that lasts an instant. Play the moment through.
    figure:
      alt: A frog sits by a dark, still pond, leaps and vanishes. Rings spread and fade until the pond is still again.
      drawing:
        height: 170
        sliders:
          moment: { label: Moment, min: 0, max: 12, step: 1, value: 0 }
        svg: |
          <rect w=320 h=170 rx=10 fill=#E6E4CF/><ellipse cx=150 cy=118 rx=142 ry=44 fill=#35565C/><path d="M22 122 q-2 -46 -10 -70 M32 126 q0 -50 6 -84 M40 128 q6 -36 20 -58" stroke=#66803F sw=3 fill=none/><path d="M38 42 l-2 16" stroke=#6B4423 sw=6/><path d="M84 142 l18 -4 a20 7 0 1 0 2 6Z" fill=#7FA05A/><path d="M236 120 q2 -32 34 -32 t42 36 q-40 10 -76 -4Z" fill=#8B8C82/>
          <icon if="moment < 4" name=game:frog x={268 - moment*30} y={74 - moment*34 + moment^2*11} size=38 fill=#4C8A2F/>
          <g if="moment > 3"><repeat n=3><ellipse cx=150 cy=116 rx={(moment-3)*(4 + i*4)} ry={(moment-3)*(1.2 + i*1.2)} fill=none stroke=white sw=1.5 opacity={(12 - moment)/8}/></repeat><text if="moment < 7" x=150 y=56 size=16 bold color=#35565C>plop</text></g>
  find-image:
    tap: Which line makes you feel loneliness through an image?
    answer: One cup drying by the sink
    wrong:
      A terrible, endless loneliness: This names the feeling, and gives the senses nothing.
      How sad it is to live alone: This is a comment. There is nothing in it to see or hear.
      Everyone needs a friend: This is a general idea, not a particular thing.
    hint: Which could you photograph?
    why: You see the cup, notice that there is only one and reach the feeling yourself.
  cut:
    text: In Japanese the poem has 5, 7 and 5 short beats. One is spent on *ya*, a **cutting word**, which works like a dash and splits the poem in two. A **season word** sets the time of year. By tradition, frogs mean spring.
    audio:
      - { label: In Japanese, alt: 'furuike ya, kawazu tobikomu, mizu no oto', say: ふるいけや、かわずとびこむ、みずのおと, language: ja-JP }
    figure:
      alt: Seventeen beads in rows of five, seven and five spell fu-ru-i-ke-ya, ka-wa-zu-to-bi-ko-mu, mi-zu-no-o-to. Ya is the cut, and kawazu, frog, is the season word.
      drawing:
        height: 186
        let: { first: [fu, ru, i, ke, ya], second: [ka, wa, zu, to, bi, ko, mu], third: [mi, zu, 'no', o, to] }
        svg: |
          <repeat n=5><circle cx={34 + i*42} cy=24 r=18 color="{i == 4 ? 'orange' : 'blue'}"/><text x={34 + i*42} y=24 bold>{first[i]}</text><circle cx={34 + i*42} cy=144 r=18 color=grey/><text x={34 + i*42} y=144 bold>{third[i]}</text></repeat>
          <repeat n=7><circle cx={34 + i*42} cy=84 r=18 color="{i < 3 ? 'green' : 'grey'}"/><text x={34 + i*42} y=84 bold>{second[i]}</text></repeat>
          <text x=97 y=53 color=blue>old pond</text><text x=228 y=24 anchor=start bold color=orange>the cut</text><text x=76 y=113 color=green>frog</text><text x=223 y=113 color=muted>jumps in</text><text x=118 y=174 color=muted>water’s sound</text>
  seasons:
    sort: A haiku shows its season through one detail. Put these openings in order through a Japanese year.
    answer: [First plum buds, Cicadas in the noon heat, Red leaves on the stream, The water jar frozen]
    ends: [Spring, Winter]
    hint: Picture the weather around each.
    why: A few words bring a whole season's light and temperature with them, which matters when you have only seventeen beats.
  grasses:
    icon: sheaf-of-rice
    text: |-
      The feeling jumps across the cut like a spark. Bashō wrote this on an old battlefield:

      *Summer grasses –*
      *all that is left*
      *of warriors' dreams.*

      Grass alone is just grass. Set beside the warriors, it says how little their ambition came to.
  contrasts:
    match: Each pair of images works by a contrast. Match them.
    answer:
      A huge temple bell, and a butterfly asleep on it: Heavy and light
      A moonless field, and one firefly: Dark and bright
      Sleet at the door, and a bowl of soup: Cold and warm
      A mossy gravestone, and a baby's laugh: Death and new life
    hint: Ask how the second thing is most unlike the first.
    why: Each image sharpens the other. The first pair comes from a haiku by Buson, where you also cannot help thinking that the bell might ring.
  finish:
    gap: 'End this haiku with a second image, not an explanation. "The last train gone – / on the empty bench / ___"'
    answer: a child's red glove
    wrong: ['I feel so sad', 'life is full of loss', 'such loneliness']
    hint: Leave the reader something to do.
    why: The glove lets you wonder about a cold hand on that train. The other endings close the gap that the reader should cross.
  count-beats:
    estimate: 'Issa wrote "katatsumuri / sorosoro nobore / Fuji no yama": "Snail, slowly, slowly climb Mount Fuji". Each vowel here marks one beat. How many beats come before the mountain is named?'
    answer: 12
    unit: beats
    tolerance: 0
    hint: Count the vowels in the first two Japanese lines.
    why: Five and seven make twelve. For most of the poem you are looking at something tiny, so the mountain arrives as a shock.
