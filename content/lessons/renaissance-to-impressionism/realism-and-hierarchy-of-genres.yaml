takeaway: The Realists caused a scandal by giving ordinary people the size and seriousness that academies reserved for gods and heroes.
keywords: [Realism, Courbet, Millet, hierarchy of genres, Salon, history painting, peasants, academy]
steps:
  league-table:
    title: A league table of subjects
    text: From the 1660s, France's Academy ranked paintings by what they showed. At the top of this **hierarchy of genres** stood history painting, meaning scenes from the Bible, myth and great events. It was thought to need learning and imagination, while a bowl of fruit needed only eyes.
    figure:
      alt: A pyramid with history at the top, then portraits, everyday life, landscape and still life.
      layers:
        shape: pyramid
        items: |
          History @purple
          Portrait @blue
          Everyday life @teal
          Landscape @green
          Still life @yellow
  rank-them:
    sort: Rank these equally skilful paintings as the French Academy would have done.
    answer: [Oysters and a lemon, A river at dusk, A maid pouring milk, The Duke in his robes, The death of Socrates]
    ends: [Lowest, Highest]
    hint: Things rank below places, places below people, and ordinary people below great ones.
    why: The scale climbs from lifeless objects to noble human action. Quality did not change the category.
  sizes:
    text: Size followed rank. Heroes got whole walls, and servants got small panels. Then, at the official Paris exhibition of 1850–51, the **Salon**, Gustave Courbet showed a funeral in his home town. Its dozens of plain provincial mourners were as large as life.
    figure:
      alt: Three canvases to scale beside a visitor. Vermeer's Milkmaid is 0.45 by 0.4 m, David's Oath of the Horatii is 3.3 by 4.3 m and Courbet's Burial at Ornans is 3.2 by 6.7 m.
      caption: Sketches, to scale.
      drawing:
        height: 176
        sliders:
          painting: { label: Painting, stages: [Vermeer's maid, David's Roman heroes, Courbet's funeral], value: 0 }
        let: { sizes: [0.45 × 0.4 m, 3.3 × 4.3 m, 3.2 × 6.7 m] }
        readouts: { Size: '{sizes[painting]}' }
        svg: |
          <rect x=0 y=0 w=320 h=164 fill=#d9cfc0/><rect x=0 y=164 w=320 h=12 fill=#8a6c48/><circle cx=20 cy=101 r=5.5 fill=#35598f/><path d="M20 113V134" stroke=#35598f sw=12/><path d="M17 136V163M23 136V163" stroke=#35598f sw=5/>
          <g if="painting == 0"><rect x=50 y=94 w=16 h=18 fill=#cfc8b0 stroke=#3d2c20/><path d="M55 111l2 -7h4l2 7Z" fill=#27508f/><rect x=56 y=99 w=5 h=5 fill=#dcb232/><circle cx=58.5 cy=98 r=1.6 fill=white/></g>
          <g if="painting == 1"><rect x=44 y=16 w=172 h=132 fill=#6b5d4a stroke=#b9953f sw=3/><repeat n=3><path d="M{54+i*53} 112V52a23 23 0 0 1 46 0V112Z" fill=#2a241e/></repeat><repeat n=3><g transform="translate({76+i*7} 0)"><path d="M0 108L-14 138M0 108L14 138M2 86L30 {80+i*3}" fill=none stroke=#dcae88 sw=4/><path d="M0 86V108" stroke="{i == 2 ? '#e6dfcb' : '#a5453a'}" sw=11/><circle cx=1 cy=75 r=5 fill=#b9b4a4/></g></repeat><path d="M138 82L130 138H158L150 82Z" fill=#b5372a/><circle cx=143 cy=75 r=5 fill=#dcae88/><path d="M138 86L126 78M126 80L118 58M126 80L125 56M126 80L132 58" stroke=#dfe2e2 sw=1.6/><path d="M170 138Q172 106 186 108Q208 104 210 138Z" fill=#cdbf9f/><circle cx=190 cy=106 r=5 fill=#dcae88/></g>
          <g if="painting == 2"><rect x=44 y=20 w=268 h=128 fill=#8f9188 stroke=#b9953f sw=3/><path d="M46 52H130L160 62L200 46H310V146H46Z" fill=#5d5c48/><repeat n=22><g transform="translate({55+i*11.7} {70+noise(i)*8})"><path d="M-5 5H5L8 62H-8Z" fill="{i == 1 or i == 3 ? '#e6dfcb' : i == 7 or i == 8 ? '#a5352a' : '#1c1a18'}"/><circle cx=0 cy=0 r=4.5 fill="{i > 13 and i%2 == 0 ? '#e6dfcb' : '#cfa17c'}"/></g></repeat><path d="M84 74V32M78 40h12" stroke=#2a241e/><ellipse cx=172 cy=143 rx=26 ry=4 fill=#14100c/></g>
  how-many-maids:
    estimate: Read the sizes. About how many times would the area of Vermeer's picture fit into Courbet's?
    figure: sizes
    answer: 119
    unit: times
    tolerance: 0.15
    hint: Multiply height by width for each.
    why: About 21 square metres against 0.18, so roughly 120 times. Both show everyday life, but Courbet's size claimed that it mattered as much as Roman history.
  scandal:
    tap: Painters had shown villagers for centuries without any fuss. Why did Courbet's huge village funeral offend critics?
    answer: It treated nobodies as if they were heroes
    wrong:
      Death was a forbidden subject at the Salon: Noble deaths were a staple of history painting.
      It made its mourners too beautiful: Critics complained of the opposite, that they were ugly.
    hint: Think about which subjects had earned a canvas of that size.
    why: Just after the revolution of 1848 had given every Frenchman the vote, promoting common people in art looked like politics.
  gleaners:
    text: Courbet called his approach **Realism**. The word means truthful subjects from one's own time, not fine detail. In Jean-François Millet's *Gleaners* of 1857, three poor women pick up leftover grain, while a rich harvest is stacked far behind them. Nobody smiles for us, and nothing is prettified.
    figure:
      alt: Three women stoop in a bare field, with their heads below the horizon. Large stacks of grain stand in the distance.
      caption: A sketch of the composition.
      drawing:
        height: 190
        let: { skirts: ['#4d5866', '#6b5a48'], caps: ['#35598f', '#b5483a'] }
        svg: |
          <rect x=0 y=0 w=320 h=60 fill=#dcd8c8/><rect x=0 y=56 w=320 h=134 fill=#c4a868/><rect x=0 y=130 w=320 h=60 fill=#8f7a48/><path d="M20 58Q22 30 42 26Q62 30 64 58ZM68 58Q70 38 84 34Q98 38 100 58ZM150 58q14 -24 34 0Z" fill=#c9a04c/>
          <repeat n=40><path d="M{noise(i)*320} {136+noise(i+40)*50}l3 -5" stroke=#cdb674 sw=1/></repeat>
          <repeat n=2><g transform="translate({84+i*78} {154+i*8})"><path d="M-6 0L-10 -52Q10 -76 28 -52L30 0Z" fill={skirts[i]}/><path d="M8 -58L-22 -52" stroke="{i == 0 ? '#8a8070' : '#d9cdb4'}" sw=24/><path d="M-24 -46L-36 -8" stroke="{i == 0 ? '#8a8070' : '#c08a78'}" sw=8/><circle cx=-37 cy=-3 r=4 fill=#9c6a48/><circle cx=-38 cy=-46 r=8 fill=#9c6a48/><path d="M-48 -46Q-46 -62 -30 -56L-28 -46Z" fill={caps[i]}/></g></repeat>
          <path d="M244 180L244 116Q266 100 280 120L286 180Z" fill=#55666b/><path d="M262 116L244 90" stroke=#a89878 sw=26/><path d="M240 98L228 130" stroke=#d9cdb4 sw=8/><circle cx=232 cy=78 r=9 fill=#9c6a48/><path d="M222 76Q230 62 242 74L242 84Z" fill=#c9a04c/><path d="M228 132l-16 8M228 132l-16 2M228 132l-12 13" stroke=#e6cf86 sw=1.5/>
  which-realist:
    gap: In Courbet's sense of the word, the most Realist of these pictures is a ___.
    answer: roughly painted laundress
    wrong: [minutely detailed angel, lifelike Julius Caesar, polished Venus]
    hint: Which could the painter actually have seen?
    why: Realism is about the subject. Academic painters often had the smoother, more photographic finish.
  one-field:
    match: Four painters look at the same harvest. Match each picture to its outlook.
    answer:
      The goddess of grain, with ideal attendants: Academic
      One speck of a reaper beneath a colossal storm: Romantic
      Life-size labourers with aching backs: Realist
      A cut sheaf beside a skull and an hourglass: Vanitas
    hint: Ask what each painter thinks is worth our attention.
    why: What a picture chooses to take seriously dates it as surely as its brushwork does.
