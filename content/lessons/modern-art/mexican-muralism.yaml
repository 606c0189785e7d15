takeaway: Mexico's muralists made modern art public, using walls, clear figures and a walking viewer to argue for a new version of the nation's history.
keywords: [Mexican muralism, Diego Rivera, Orozco, Siqueiros, mural, public art, revolution, propaganda]
steps:
  walls:
    title: Art that nobody can take home
    icon: classical-building
    text: In 1921 Mexico was emerging from ten years of revolution, and about two thirds of its adults could not read. The education minister, José Vasconcelos, wanted to give them a shared story. What did he offer the country's painters?
    reveal: "**Walls**, in schools and ministries. Diego Rivera, José Clemente Orozco and David Alfaro Siqueiros became the best known of the **muralists**."
  choices:
    match: Rivera had been a Cubist in Paris, but changed his methods in Mexico. Match each choice to its purpose.
    answer:
      Fresco on a public building: No collector can lock it away
      Solid, recognisable figures: No training is needed to follow it
      Indigenous farmers as heroes: Ordinary people see themselves in history
      Forms drawn from Aztec sculpture: Europe is not the only tradition
    hint: Think about ownership, legibility, subject and ancestry.
    why: For the muralists, being modern meant reaching a new audience, more than inventing a private style.
  walk:
    text: A mural is read with the feet. On the staircase of the National Palace, Rivera surrounds you with ancient Mexico on one side, conquest and revolution ahead, and a workers' future on the other. Sequence makes an argument. Walk along this much simpler wall.
    figure:
      alt: A visitor walks past three painted bays. The first shows a pyramid and maize in sunshine, the second people bent under loads among lances and flames, and the third upright people with a book and a red banner.
      caption: An invented mural.
      drawing:
        height: 200
        sliders:
          distance: { label: Walk, min: 0, max: 16, step: 1, value: 0, unit: m }
        svg: |
          <rect x=0 y=0 w=320 h=200 fill=#cfc2a8/><rect x=0 y=184 w=320 h=16 fill=#85705a/>
          <g transform="translate({30-distance*34} 8)">
            <rect x=0 y=0 w=260 h=150 fill=#e9c574/><circle cx=196 cy=34 r=22 fill=#e2702c/><repeat n=4><rect x={96+i*16} y={108-i*20} w={144-i*32} h=20 fill=#b06a40 stroke=#7a4426 sw=1/></repeat><rect x=160 y=48 w=16 h=80 fill=#d9a070/><rect x=0 y=128 w=260 h=22 fill=#6f8a44/><repeat n=3><g transform="translate({20+i*28} 140)"><path d="M0 0V-96M0 -20q-14 -20 -18 -8M0 -40q14 -20 18 -8M0 -64q-14 -20 -18 -8" fill=none stroke=#2f6b38 sw=4/><ellipse cx=6 cy=-66 rx=5 ry=12 fill=#f8e060/></g></repeat>
            <rect x=272 y=0 w=260 h=150 fill=#3d3038/><repeat n=6><path d="M{280+i*42} 96q-8 -30 14 -62q0 24 20 62Z" fill=#c4442a/><path d="M{284+i*40} 4l26 66" stroke=#b9c0c4 sw=2.5/></repeat>
            <repeat n=3><g transform="translate({312+i*78} 146)"><path d="M-12 0L-4 -34L10 -18L8 0" fill=none stroke=#d9cdb4 sw=9/><path d="M-4 -38L22 -50" stroke=#a8683c sw=17/><circle cx=37 cy=-48 r=9 fill=#a8683c/><rect x=-18 y=-80 w=42 h=26 rx=6 transform="rotate(-22 0 -60)" fill=#7f7668/></g></repeat>
            <rect x=544 y=0 w=260 h=150 fill=#9cc8dc/><rect x=544 y=128 w=260 h=22 fill=#6f8a44/><path d="M752 110V8" stroke=#4a3020 sw=3/><path d="M752 8Q700 0 640 14L650 34Q700 22 752 36Z" fill=#c9302a/>
            <repeat n=3><g transform="translate({596+i*64} 146)"><path d="M-8 0V-40M8 0V-40" stroke="{i == 2 ? '#2f5490' : '#f2ead6'}" sw=13/><path if="i == 1" d="M-15 -46H15L22 0H-22Z" fill=#b0407a/><rect x=-18 y=-78 w=36 h=42 rx=10 fill="{i == 2 ? '#2f5490' : '#f2ead6'}"/><path d="M-18 -68L-31 -46M18 -68L31 -46" stroke=#a8683c sw=8/><circle cx=0 cy=-89 r=11 fill=#a8683c/><path if="i == 0" d="M-24 -94L-8 -99L0 -114L8 -99L24 -94Z" fill=#e2be62/><path if="i == 1" d="M-14 -68l14 4l14 -4v18l-14 4l-14 -4Z" fill=#c9302a/></g></repeat>
          </g>
          <circle cx=160 cy=146 r=6 fill=#22262e/><path d="M160 158V172" stroke=#22262e sw=12/><path d="M158 174L153 194M162 174L167 194" stroke=#22262e sw=5/>
  argument:
    sort: Walk the length of this mural, and put its claims in order.
    figure: walk
    answer: [We once flourished, Then we were oppressed, Together we will be free]
    hint: Watch the colours and the postures change.
    why: With no words at all, the wall makes the revolution look like the recovery of something lost.
  reversed:
    tap: Suppose that a mural ran from free workers to people bent under loads, and ended there. What would it now suggest?
    answer: The revolution has been betrayed
    wrong:
      Freedom is sure to come in the end: Viewers take the last scene as the outcome.
      The same as in any other order: We read one thing after another as one thing leading to another.
    hint: Which scene feels like the conclusion?
    why: Order is an argument in itself. Orozco, who distrusted every ideology, often denied his viewers a happy ending.
  scale:
    text: Walls impose their own rules. A face must be readable from across a courtyard, so forms are large, rounded and simple. To look the same size from five times as far away, a thing must be five times as big. Siqueiros also used spray guns, projectors and industrial paint.
  head-size:
    estimate: A painted head 20 cm high reads well from 3 m away. How high must it be to look the same from 24 m, across a square?
    answer: 160
    unit: cm
    tolerance: 0.05
    hint: By what factor has the distance grown?
    why: Eight times the distance needs eight times the size, so the head is as tall as a person.
  patrons:
    text: Whoever owns the wall has power too. In 1933 Rivera put Lenin into a mural at New York's Rockefeller Center and refused to remove him. It was chiselled off, and he repainted it in Mexico City. At home, critics said that revolutionary murals flattered a government that had stopped being revolutionary.
  rivera:
    timeline: Order these stages of Rivera's career.
    answer:
      Paints Cubist canvases for Paris dealers: "1915"
      Starts on the walls of Mexico's education ministry: "1923"
      Now famous, is hired by the Rockefellers: "1932"
      Repaints a destroyed mural in Mexico City: "1934"
    hint: The public walls made the reputation that took him abroad.
    why: The example spread, to government art projects in the United States and later to community murals around the world.
  question:
    gap: A ministry's mural shows its country's past as a march towards the present government. A critical viewer should first ask what has been ___.
    answer: left out
    wrong: [varnished, signed, measured]
    hint: Every scene might be true, and the story still be slanted.
    why: A mural selects. Rivera's ancient Mexico, for instance, is much more peaceful and orderly than his Spanish conquest.
