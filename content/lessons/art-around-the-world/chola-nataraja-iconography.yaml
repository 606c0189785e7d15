takeaway: Each object and gesture of the dancing Shiva has an agreed meaning, so the statue can be read as a cycle of creation, destruction and release.
keywords: [Nataraja, Shiva, Chola bronze, India, Hindu art, iconography, dancing god, mudra, symbols]
steps:
  four-arms:
    title: Why four arms?
    icon: fire
    text: About a thousand years ago, under the Chola kings of southern India, sculptors perfected a bronze image of the Hindu god Shiva as **Nataraja**, Lord of the Dance. Why give him four arms?
    reveal: They mark him as more than human, and let one still figure do **several things at once**.
  read-statue:
    text: Reading an image by its agreed signs is called **iconography**. Objects that identify a figure are its **attributes**, and in Indian art a hand gesture is a **mudra**. Step through a traditional reading of this dance, which takes place within a ring of flames.
    figure:
      alt: Shiva dances in a ring of flames. His outer hands hold a drum and a flame. One inner hand is raised palm outwards, and the other points to his lifted foot. He stands on a small crouching figure.
      drawing:
        height: 290
        sliders:
          symbol: { label: Sign, stages: [Drum, Flame, Open palm, Underfoot, Lifted foot], value: 0 }
        let:
          meanings: [Its beat starts creation, Fire ends the world, Do not be afraid, Ignorance is trodden down, The soul is set free]
          spotX: [92, 228, 122, 160, 98]
          spotY: [84, 80, 100, 226, 176]
        svg: |
          <rect x=20 y=0 w=280 h=260 rx=8 fill=#2b2528/>
          <circle cx=160 cy=130 r=108 fill=none stroke=#b9853f sw=5/>
          <repeat n=23><path d="M-4 -110Q-8 -118 0 -127Q8 -118 4 -110Z" transform="translate(160 130) rotate({(i-11)*13})" fill=#b9853f/></repeat>
          <path d="M112 238H208L216 254H104Z" fill=#96692f/>
          <g fill=none stroke=#96692f><repeat n=4><path d="M152 {56+i*4}q-14 {-8+i*3} -24 {-4+i*2}t-22 {-6+i*3}M168 {56+i*4}q14 {-8+i*3} 24 {-4+i*2}t22 {-6+i*3}" sw=2/></repeat><path d="M172 140Q210 128 224 146T264 150" sw=4/><path d="M146 230H178L190 224L196 234" sw=11/></g><circle cx=134 cy=225 r=8 fill=#96692f/>
          <g fill=none stroke=#c8944a>
            <path d="M142 90L112 112L94 96M178 90L208 112L226 96" sw=7/>
            <path d="M166 146L190 178" sw=16/><path d="M190 178L162 216l12 4" sw=10/>
          </g>
          <path d="M138 86Q160 78 182 86L170 124L176 148H148L152 124Z" fill=#d9a659/>
          <g fill=none stroke=#e6b86c><path d="M164 146L124 142" sw=16/><path d="M124 142L104 172L92 180" sw=10/><path d="M142 92L134 124L122 110" sw=7/><path d="M180 90L164 112L130 128" sw=10 stroke=#8a5f28/><path d="M180 90L164 112L130 128L122 137" sw=7/></g>
          <ellipse cx=122 cy=101 rx=5 ry=9 fill=#e6b86c/><path d="M160 74V84" stroke=#d9a659 sw=8/><ellipse cx=160 cy=64 rx=11 ry=13 fill=#e6b86c/><path d="M148 56L150 40L160 30L170 40L172 56Z" fill=#b9853f/><path d="M153 63h4M163 63h4M157 71q3 2 6 0" fill=none stroke=#6b471c sw=1.2/>
          <path d="M83 77L101 91V77L83 91Z" fill=#e6b86c/><path d="M228 92Q214 84 224 74L226 78L230 66Q242 84 228 92Z" fill=#e6b86c/>
          <circle cx={spotX[symbol]} cy={spotY[symbol]} r="{symbol == 3 ? 30 : 18}" fill=none stroke=#5fd6ff sw=2.5/>
          <text x=160 y=276 bold>{meanings[symbol]}</text>
  balance:
    tap: Shiva holds the drum and the flame at the same height, with a calm face between them. Which reading does that arrangement best support?
    figure: read-statue
    answer: Making and ending belong to one cycle
    wrong:
      Destruction is about to defeat creation: Neither hand is higher or larger, and the face shows no struggle.
      He is a musician playing by firelight: That names the objects, but ignores what they mean in this tradition.
    hint: Find what each object stands for, then ask what equal height implies.
    why: In Hindu thought, the universe is created and dissolved again and again. The composition weighs the two evenly.
  prayers:
    match: Match each worshipper's thought to the part of the dancing Shiva that answers it.
    answer:
      I am frightened: The open palm
      How did everything begin?: The drum
      I keep mistaking what is real: The figure underfoot
      I long to be free of rebirth: The lifted foot
    hint: Think of reassurance, rhythm, something overcome and something leaving the ground.
    why: The fourth hand points to the lifted foot, as if showing where to go. Someone who knows the signs can read a whole teaching without a written word.
  name-tags:
    text: Faces in this art are ideal and much alike, so attributes act as name tags. Vishnu carries a conch shell and a discus. Saraswati, goddess of learning, has a book and a stringed instrument. Shiva, dancing or not, may have a third eye and a crescent moon in his matted hair.
  identify:
    gap: A bronze has lost all four hands. There is a small crescent in its piled, matted hair and an upright eye on its forehead. It shows ___.
    answer: Shiva
    wrong: ["Vishnu", "Saraswati", "a Chola king"]
    hint: Not every attribute is held in a hand.
    why: The moon and third eye are enough. Iconography works the same way elsewhere, as when a pair of keys identifies Saint Peter.
  procession:
    text: These bronzes were not made for glass cases. A temple's main stone image never leaves its shrine, so on festival days the god goes out in bronze. The figure is bathed, dressed in silk, heaped with flowers and carried through the streets. This still happens in Tamil Nadu.
  holes:
    tap: Many Chola bronzes have sturdy holes or rings in their bases. What were they for?
    answer: Fixing the statue to carrying poles
    wrong:
      Bolting it for good to a museum plinth: The holes are original, and centuries older than museums.
      Saving a little costly metal: Rings add metal, and they are built to take a load.
    hint: Think about what the statue did on festival days.
    why: The base was lashed to a platform and borne on shoulders. A practical detail can reveal how a work was meant to be seen.
  three-steps:
    sort: Order these remarks about a statue, from plain looking to interpretation.
    answer: [One hand holds a small hourglass shape, That object is Shiva's drum, The image presents the universe as a rhythm]
    ends: [Just looking, Interpreting]
    hint: Which needs no background knowledge, and which needs the most?
    why: First describe, then identify, then interpret. The method works for images from any tradition.
