takeaway: Surrealists tried to get past rational thought, either by giving up control or by painting ordinary things precisely in impossible relations.
keywords: [Surrealism, Magritte, Dalí, dreams, unconscious, juxtaposition, automatism, melting clocks]
steps:
  teacup:
    title: Would you drink from it?
    icon: teacup-without-handle
    text: Fur is pleasant to touch, and a teacup is pleasant to use. In 1936 Meret Oppenheim covered a cup, saucer and spoon in fur. Imagine taking a sip.
    reveal: The shudder comes from neither thing, but from their **meeting**. Such **juxtaposition** was the favourite tool of **Surrealism**.
  one-change:
    text: The movement, launched in Paris in 1924, drew on Freud's theory that dreams reveal hidden desires. That theory is doubted now, but the artists noticed something true. Dreams are made of ordinary things, with something wrong. René Magritte often broke just one rule at a time.
    figure:
      alt: A plain room with a pear on a stool. In turn, the pear fills the room, floats above the stool, casts the shadow of a cat, and turns into a pear-shaped piece of sky.
      caption: An original scene, using Magritte's methods.
      drawing:
        height: 200
        sliders:
          version: { label: Version, stages: [Ordinary, A, B, C, D], value: 0 }
        svg: |
          <rect x=0 y=0 w=320 h=200 fill=#b99c84/><rect x=44 y=14 w=232 h=144 fill=#d4b99c/><path d="M0 200L44 158H276L320 200Z" fill=#8a5c38/><path d="M0 0L44 14H276L320 0Z" fill=#e9e0d0/><path d="M10 40L34 46V116L10 126Z" fill=#cfe6f4 stroke=white/><repeat n=6><path d="M{77+i*33} 158L{46+i*45.6} 200" stroke=#6f4828 sw=1/></repeat>
          <path if="version != 1" d="M126 134H174M132 134L126 182M168 134L174 182" stroke=#4a3020 sw=5/>
          <g if="version == 3" opacity=0.4><path d="M196 156Q186 120 208 102Q198 92 202 70L212 78H224L234 70Q238 92 228 102Q250 120 240 156Z" fill=black/><path d="M242 152Q266 150 260 122" fill=none stroke=black sw=6/><path d="M128 182L196 157H240L176 182Z" fill=black/></g>
          <g transform="translate({version == 1 ? 160 : 150} {version == 1 ? 190 : version == 2 ? 88 : 131}) scale({version == 1 ? 3.3 : 1})"><path d="M0 0C-30 0 -26 -24 -14 -34C-8 -42 -10 -54 0 -54S8 -42 14 -34C26 -24 30 0 0 0Z" fill="{version == 4 ? '#5fa4e0' : '#a9b83c'}"/><path if="version != 4" d="M0 0C30 0 26 -24 14 -34Q20 -10 0 0Z" fill=black opacity=0.18/><path d="M0 -54q0 -5 4 -7" fill=none stroke=#4a3020/><path if="version == 4" d="M-16 -12q-2 -7 5 -7q4 -7 10 -1q8 0 6 8ZM-4 -32q0 -5 4 -4q4 -3 6 1q4 0 3 3Z" fill=white/></g>
  broken-rules:
    match: Match each version of the room to the expectation that it breaks.
    figure: one-change
    answer:
      Version A: Things have a usual size
      Version B: Things fall
      Version C: Shadows match their owners
      Version D: Things are made of their own stuff
    hint: Compare each with the ordinary room.
    why: Everything else stays dully normal, which is what gives the one change its force.
  deadpan:
    tap: Magritte and Salvador Dalí painted in a smooth, old-fashioned, realistic way. Why does that suit an impossible scene?
    answer: It makes the scene look like a fact
    wrong:
      It draws attention to the artist's brushwork: A smooth finish hides the brush.
      It signals that nothing is meant seriously: A cartoon would do that, and would disturb nobody.
    hint: Would a giant pear be surprising in a Cubist picture?
    why: If the style is distorted, we put any oddness down to style. When the style seems trustworthy, it is the world that looks wrong.
  automatism:
    text: A second route was **automatism**, giving up conscious control. André Masson let his pen wander. Max Ernst took rubbings from floorboards and developed the forests that he saw in them. In the game *exquisite corpse*, each player draws part of a body on folded paper without seeing the rest.
    figure:
      alt: A creature on a sheet folded in three. It has an alarm clock for a head, a cactus for a body and a bird's legs.
      drawing:
        height: 200
        svg: |
          <rect x=90 y=2 w=140 h=196 fill=#f2ead6/><path d="M90 68H230M90 134H230" stroke=#a89c80 dashed sw=1/>
          <path d="M152 132L144 160L152 186l-14 5m14 -5l2 8m-2 -8l12 5M168 132L176 158L172 186l-8 7m8 -7l6 8m-6 -8l16 3" fill=none stroke=#d98a24 sw=3/>
          <path d="M160 84V120" stroke=#4f9460 sw=32/><path d="M146 108H122V84M174 98H198V118" fill=none stroke=#4f9460 sw=13/><path d="M153 78V128M167 78V128" stroke=#2f6b40 dashed sw=1.2/><icon name=alarm-clock x=160 y=40 size=60/>
  creatures:
    estimate: Six players each draw a head, a body and a pair of legs. How many different creatures can be put together from the parts?
    answer: 216
    unit: creatures
    tolerance: 0
    hint: Any head can go with any body and any legs.
    why: 6 × 6 × 6 = 216, of which only six were intended by anyone. The method produces images that no single mind would have planned.
  sparks:
    text: Not every pairing works. The Surrealists wanted things that are far apart in life, yet joined by some hidden likeness. Dalí's lobster lies on a telephone exactly like a receiver, and you would have to put it to your ear. The method travelled widely, flourishing in Mexico, Egypt and Japan.
  best-pair:
    gap: You want a distant object with a hidden likeness of shape. In a Surrealist bathroom, the shower hose becomes a ___.
    answer: snake
    wrong: [garden hose, piano, sponge]
    hint: It should fit the place perfectly, and belong there least.
    why: Another hose is too close, and a piano is merely random. The snake fits so well that you may think of it at your next shower.
  control:
    sort: Order these methods by how much conscious control the artist keeps.
    answer: [Scribbling with eyes shut and leaving it, Making a blot and turning it into a beast, Planning a floating rock and painting it exactly]
    ends: [Least, Most]
    hint: At what point does the artist first know the subject?
    why: Surrealism is an aim more than a look, which is why its works range from tangles to near photographs. The tangles would lead on to Jackson Pollock.
