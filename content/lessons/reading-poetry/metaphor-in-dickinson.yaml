takeaway: A metaphor lets you think about one thing using what you know of another, and each detail that carries across makes a new claim.
keywords: [metaphor, simile, Emily Dickinson, hope, feathers, bird, comparison, extended metaphor, figurative language]
steps:
  feathers:
    title: What is the thing?
    icon: feather
    text: |-
      *Hope is the thing with feathers*
      *That perches in the soul,*
      *And sings the tune without the words,*
      *And never stops at all,*

      Emily Dickinson wrote this in about 1862. What creature are you picturing, and where did she name it?
    reveal: A bird, and **she has not named it yet**. You built it from "feathers", "perches" and "sings".
  carry-across:
    text: A **metaphor** speaks of one thing as if it were another. The Greek word means "carrying across". You know little about how hope works and plenty about birds, so Dickinson lets you carry that knowledge over. Some of it stays behind.
    figure:
      alt: Arrows carry three facts from bird to hope. Perches becomes stays with you, sings becomes cheers you, and small becomes seems fragile. Eats worms does not cross.
      drawing:
        height: 190
        let: { sources: [perches, sings, is small, eats worms], targets: [stays with you, cheers you, seems fragile] }
        svg: |
          <rect x=6 y=6 w=112 h=178 rx=14 color=orange/><rect x=196 y=6 w=118 h=178 rx=14 color=blue/><text x=62 y=28 bold size=16 color=orange>A bird</text><text x=255 y=28 bold size=16 color=blue>Hope</text>
          <repeat n=4><text x=62 y={64 + i*33}>{sources[i]}</text></repeat><repeat n=3><arrow d="M122 {64 + i*33} q35 -16 70 0" color=purple/><text x=255 y={64 + i*33}>{targets[i]}</text></repeat><path d="M122 163 q12 -6 26 -8" color=muted dashed/><path d="M152 149 l12 12 m0 -12 l-12 12" color=red sw=3/>
  what-crosses:
    tap: Someone says, "My grandmother's memory is an attic." Which fact about attics is most likely meant to carry across?
    answer: They hold a jumble of old things
    wrong:
      They are built from wooden beams: True of attics, but it tells you nothing about remembering.
      They get very hot in the summer: Nothing in a memory answers to this.
    hint: Try each one as a statement about remembering.
    why: A metaphor never transfers everything. You pick out the features that make sense on both sides, usually without noticing.
  gale:
    text: |-
      *And sweetest in the gale is heard;*
      *And sore must be the storm*
      *That could abash the little bird*
      *That kept so many warm.*

      "Sore" means severe, and "abash" means daunt. Once hope is a bird, the weather has a meaning too. Raise the wind.
    figure:
      alt: A small bird sings on a branch. As the wind rises, the sky darkens and rain slants past, while the bird's glow and its notes stand out more and more.
      drawing:
        height: 180
        sliders:
          wind: { label: Wind, min: 0, max: 10, step: 1, value: 1 }
        svg: |
          <rect w=320 h=180 fill={rgb(214 - wind*18, 232 - wind*19, 244 - wind*17)}/>
          <repeat n=30><path if="i < wind*3" d="M{noise(i)*330} {noise(i+50)*170} l{-wind*2} 12" stroke=white opacity=0.4 sw=1.2/></repeat>
          <circle cx=112 cy=100 r=56 fill=#FFD98A opacity={wind*0.035}/><path d="M0 152 Q100 132 206 {140 + wind*2}" stroke=#7A5A40 sw=6 fill=none/>
          <path d="M106 124 v16 M118 124 v16" stroke=#4A3526/><path d="M90 102 L56 120 L64 128 L98 120Z" fill=#7A5230/><ellipse cx=112 cy=106 rx=28 ry=22 fill=#9C6B3F/><circle cx=130 cy=82 r=16 fill=#9C6B3F/><ellipse cx=126 cy=105 rx=14 ry=17 fill=#EE8A3C/><path d="M88 104 q16 -16 28 -2 q-8 18 -28 2Z" fill=#7A5230/><path d="M143 76 l14 -5 l-10 10 l11 3 l-14 3Z" fill=#E7B84B/><circle cx=134 cy=78 r=2.4 fill=black/>
          <repeat n=4><g transform="translate({180 + i*34} {74 - i*9 + (i % 2)*14}) scale({0.7 + wind*0.06})"><ellipse rx=6 ry=4.5 fill=#F2B632/><path d="M5 0 V-20 q8 3 8 10" stroke=#F2B632 fill=none/></g></repeat>
  gale-claim:
    gap: Dickinson's bird of hope is heard "sweetest in the gale". Carried across, this claims that hope means most to us when life is ___.
    figure: gale
    answer: at its hardest
    wrong: [calm and easy, just beginning, dull]
    hint: Raise the wind. What in a life is like that weather?
    why: The gale is trouble. On a fine day you hardly notice the song, and in a storm it is the one warm thing.
  crumb:
    icon: bread
    text: |-
      *I've heard it in the chillest land,*
      *And on the strangest sea;*
      *Yet, never, in extremity,*
      *It asked a crumb of me.*

      A comparison kept up like this is an **extended metaphor**. Dickinson saves a surprise for the end, the place where it fails. A real bird has to be fed.
  translate:
    match: In Dickinson's poem, hope is a bird. Match each detail to what it says about hope.
    answer:
      Its tune has no words: It offers no reasons or promises
      It never asks for a crumb: It costs you nothing
      It is heard on the strangest sea: It goes wherever you go
      It never stops at all: It lasts
    hint: Replace the bird with the feeling, and keep the rest.
    why: One picture holds four separate claims. That is why a metaphor takes so many plain words to explain.
  simile:
    icon: sailboat
    text: |-
      A **simile** shows its workings with "like" or "as". Dickinson begins another poem:

      *There is no frigate like a book*
      *To take us lands away,*

      A frigate is a fast ship. With either device, the choice of picture decides what you will notice. Call a book a mirror, and reading stops being travel.
  rival-pictures:
    match: Each metaphor makes a different claim about hope. Match them.
    answer:
      Hope is an anchor: It holds you steady
      Hope is a mirage: It lures you on with nothing
      Hope is a seed: It starts small and needs care
    icons: [anchor, desert, seedling]
    hint: Ask what each object does.
    why: A metaphor is a small argument. The seed even disagrees with Dickinson, whose bird needs no looking after.
  extend:
    tap: A poem begins, "My anger is a kettle." Which next line extends that metaphor?
    answer: It mutters long before it screams
    wrong:
      It sinks its roots into my heart: Roots belong to a plant, so the picture has changed.
      It gallops off and throws its rider: Now it is a horse. That mixes two metaphors.
      It is a very strong emotion: This drops the picture altogether.
    hint: Which line is true of both things?
    why: Kettles and angry people both grumble before they boil over. Staying inside the picture has found a new truth about the feeling.
