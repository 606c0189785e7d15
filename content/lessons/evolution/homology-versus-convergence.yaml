takeaway: A shared inner plan points to a shared ancestor, while a similar shape for the same job can evolve separately.
keywords: [homology, convergent evolution, limb bones, bat wing, whale flipper, common ancestor, dolphin, shark, analogy]
steps:
  x-ray:
    title: Inside a flipper
    icon: whale
    text: A whale's flipper is a stiff paddle. An engineer would support it with one flat plate. What does an X-ray show?
    reveal: An upper arm, two forearm bones, a wrist and **fingers**.
  limbs:
    text: Grasping, swimming and flying are very different jobs, yet the bones come in the same order. **One bone, two bones, a cluster, then digits.** What differs most is the proportions. The plan was inherited from an ancestor that lived over 350 million years ago, and each line has reshaped it.
    figure:
      alt: The forelimbs of a human, a whale and a bat. Each has one upper bone, two lower bones, small wrist bones and fingers. The whale's are short and thick, and the bat's fingers are very long.
      caption: Simplified, and not to scale.
      drawing:
        height: 240
        svg: |
          <path d="M106 22Q130 8 150 26Q172 110 140 208Q98 150 106 22Z" fill=grey-soft/>
          <path d="M204 20L256 84L304 150L290 204Q268 186 244 200Q228 172 196 168Q204 100 186 40Z" fill=grey-soft/>
          <g stroke=orange-mid fill=none><path d="M46 16V84" sw=10/><path d="M127 32V50" sw=20/><path d="M204 22L210 54" sw=6/></g>
          <g stroke=blue-mid fill=none><path d="M42 95L40 150M51 95L52 150" sw=5.5/><path d="M120 72V94M140 72L143 94" sw=14/><path d="M215 59L254 88" sw=4.5/><path d="M212 64L232 78" sw=2/></g>
          <g fill=green-mid><repeat n=6><circle cx={38+(i%3)*8} cy={159+floor(i/3)*8} r=3.6/><circle cx={120+(i%3)*13} cy={110+floor(i/3)*11} r=5/></repeat><circle cx=259 cy=92 r=3/><circle cx=256 cy=97 r=3/><circle cx=262 cy=98 r=3/></g>
          <g stroke=purple-mid fill=none stroke-linecap=butt>
            <path d="M34 172L18 196M39 173L33 212M45 173V216M51 173L57 212M56 172L68 204" sw=4 stroke-dasharray="16 2 9 2 6 2"/>
            <path d="M115 128L116 146M124 129L138 198M134 129L143 186M143 129L150 166M151 127L155 146" sw=5.5 stroke-dasharray="8 2"/>
            <path d="M264 90L278 84M266 101L304 150M263 103L290 204M258 103L244 200M253 101L196 168" sw=2.6 stroke-dasharray="48 2 26 2"/>
          </g>
          <g bold><text x=46 y=230>Human</text><text x=134 y=230>Whale</text><text x=250 y=230>Bat</text></g>
  bat-struts:
    gap: Matching bones share a colour here. The long struts that spread a bat's wing correspond to your ___.
    figure: { from: limbs, alt: "Three forelimbs. In the bat, one upper bone leads to two lower bones, a small cluster, and then five struts, four of them very long." }
    answer: hand and fingers
    wrong: [ribs, forearm bones, upper arm]
    hint: Count outwards from the shoulder.
    why: The struts come after the wrist, and there are five if you count the little thumb. A bat flies with its hands.
  homology:
    text: Parts inherited from the same part in a common ancestor are **homologous**. They often carry details that the job does not call for. A giraffe's neck is about two metres long, but it has seven bones, just like yours and a mouse's. Evolution stretched what was already there.
  neck-bone:
    estimate: Your neck has seven bones, and so does a giraffe's. If a giraffe's neck is 196 cm long, how long is each bone on average?
    answer: 28
    unit: cm
    tolerance: 0.05
    hint: Share the length among the inherited number of bones.
    why: 196 ÷ 7 = 28 cm, about the length of a forearm. A swan, from a different ancestry, builds its much shorter neck from over 20 bones.
  lookalikes:
    text: Resemblance has a second source. Water pushes fast swimmers towards a similar shape, whatever their ancestors were. This is **convergence**. The details give it away. A shark has gills and swings its tail sideways. A dolphin has lungs, and flexes up and down like a galloping mammal.
    figure:
      alt: A shark and a dolphin have similar streamlined bodies and back fins. The shark has gill slits and an upright tail. The dolphin has a blowhole and flat tail flukes.
      drawing:
        height: 210
        svg: |
          <path d="M24 58Q60 36 118 36L146 10L148 38Q200 44 244 54L284 18L268 58L278 84L244 64Q180 78 122 78L132 98L98 77Q52 74 24 58Z" fill=grey-mid/>
          <path d="M78 50q4 8 0 17M84 50q4 8 0 17M90 50q4 8 0 17M96 50q4 8 0 17M102 50q4 8 0 17M42 64l18 2" fill=none stroke=black sw=1.2 opacity=0.6/><circle cx=50 cy=54 r=2.4 fill=black/>
          <path d="M22 166L42 160Q48 138 90 136L124 135Q138 116 158 116Q148 128 154 138Q210 144 250 160Q270 154 292 156Q274 162 272 165Q278 170 282 176Q262 174 248 168Q180 180 108 181Q112 192 122 200Q98 196 88 180Q50 176 22 170Z" fill=blue-mid/>
          <circle cx=60 cy=160 r=2.4 fill=black/><path d="M24 168l28 0" stroke=black sw=1 opacity=0.5/>
          <label x=54 y=18 to=88,52>Gills</label><label x=50 y=116 to=74,139>Blowhole</label><text x=262 y=98>Upright tail</text><text x=262 y=192>Flat tail</text>
  tell-apart:
    match: Match each comparison to the best description of it.
    answer:
      A horse's front leg and a seal's flipper: Same inherited plan, different job
      A bee's wing and a swallow's wing: Different origin, same job
      A lion's paw and a tiger's paw: Same inherited plan, same job
    hint: Think about what is inside each part, then about what it does.
    why: Horses and seals share the mammal limb. A bee's wing has no bones at all and evolved separately. Lions and tigers inherited their paws from a recent ancestor.
  mystery-mole:
    tap: An Australian burrower has a mole's tube-shaped body, spade claws and tiny eyes. It also has a pouch, and jaw details like a kangaroo's. Which is its closer relative?
    answer: The kangaroo, since digging cannot explain those details
    wrong:
      The European mole, since their bodies are so alike: Those are just the features that tunnelling favours in any animal.
      Both equally, since it must be a cross between them: Such distant animals cannot interbreed.
    hint: Which similarities could the way of life have produced by itself?
    why: Shared features that have nothing to do with the lifestyle are the best clues to ancestry. DNA confirms that the marsupial mole is far closer to kangaroos than to true moles.
