takeaway: Hannibal won the great battles, but Rome won the war because its citizens and allies could replace every army that he destroyed.
keywords: [Hannibal, Carthage, Rome, elephants, Alps, Cannae, Punic Wars, Scipio, allies]
steps:
  alps:
    title: The long way to Rome
    text: Carthage, a rich port in today's Tunisia, had already lost one war to Rome, and with it command of the sea. So in 218 BCE its general **Hannibal** came by land. He marched from Spain and over the Alps, with 37 elephants.
    figure:
      alt: Hannibal's route runs from New Carthage in Spain through southern France, over the Alps and down Italy to Cannae. Carthage lies across the sea from Sicily.
      map:
        region: 34N 5W to 47.5N 20E
        places: |
          New Carthage: 37.6N 1W @purple
          Carthage: 36.85N 10.3E @purple
          Rome: 41.9N 12.5E @red
          Cannae: 41.3N 16.13E
        routes: |
          New Carthage -> 40.8N 0.2E -> 42.6N 2.6E -> 44.1N 4.7E -> 45.1N 7E -> 44.9N 10E -> 43.1N 12.8E -> Cannae: Hannibal @purple
  cannae:
    text: At **Cannae**, in 216 BCE, Rome sent some 80,000 men against his 50,000, according to ancient writers. Hannibal placed his weakest line in the middle, bulging forwards, and his best infantry at the sides. Step through what happened.
    figure:
      alt: A deep Roman block pushes into Hannibal's thin centre, which bends back. His infantry on both sides turn inwards and his cavalry closes the rear, surrounding the Romans.
      drawing:
        height: 220
        sliders:
          stage: { label: Stage, stages: [The lines form, The centre gives way, The sides turn in, The cavalry returns], value: 0 }
        let:
          romanTops: [34, 84, 96, 98]
          centreBends: [84, 190, 214, 214]
          flankTops: [146, 120, 96, 96]
          flankOffsets: [92, 88, 68, 66]
          cavalryOffsets: [132, 132, 104, 28]
          cavalryHeights: [130, 66, 42, 76]
        svg: |
          <rect x=4 y=4 w=312 h=188 rx=10 fill=surface/>
          <circle cx=62 cy=207 r=6 fill=red-mid/><text x=74 y=207 anchor=start>Romans</text><circle cx=162 cy=207 r=6 fill=blue-mid/><text x=174 y=207 anchor=start>Hannibal's army</text>
          <repeat n=66><circle cx={110+(i%11)*10} cy={romanTops[stage]+4+floor(i/11)*10} r=4 fill=red-mid/></repeat>
          <path d="M96 {stage == 0 ? 140 : 154}Q160 {centreBends[stage]} 224 {stage == 0 ? 140 : 154}" fill=none stroke=blue-mid sw=7/>
          <repeat n=2>
            <rect x={152+(2*i-1)*flankOffsets[stage]} y={flankTops[stage]} w=16 h={stage < 2 ? 40 : 52} rx=3 fill=blue-mid/>
            <rect x={136+(2*i-1)*cavalryOffsets[stage]} y={cavalryHeights[stage]-15} w=48 h=30 rx=8 fill=blue-mid/>
            <icon name=horse x={160+(2*i-1)*cavalryOffsets[stage]} y={cavalryHeights[stage]} size=26/>
          </repeat>
  numbers-useless:
    tap: At Cannae the Romans outnumbered Hannibal's men. Once they were surrounded and pressed together, why did that stop helping?
    figure: cannae
    answer: Only those at the edge could fight
    wrong:
      The elephants trampled the middle: Hannibal had no elephants in this battle. Nearly all had died after the Alps.
      Most had already run from the field: They could not run. Every side was closed.
      Hannibal's centre was the stronger one: His centre was thin, and its retreat drew the Romans in.
    hint: Go to the last stage, and pick a soldier in the middle of the block.
    why: A sword reaches about a metre. Men packed inside the crowd could neither strike nor escape, and ancient writers put the Roman dead at around 50,000 or more.
  manpower:
    text: In under two years Rome had lost some 100,000 men. Most states would have asked for terms. But Rome had spent generations turning beaten Italian neighbours into **allies**. They ran their own towns, paid no tribute and shared the plunder. What they owed was soldiers.
    figure:
      alt: Rome and its allies had about 770,000 men of military age. They lost about 100,000 by 216 BCE. Hannibal had about 50,000 at Cannae.
      caption: Rough figures, based on the Greek historian Polybius.
      bar:
        title: Thousands of men
        horizontal: true
        bars: [[Rome and allies could call on, 770], [Their losses by 216 BCE, 100], [Hannibal's army, 50]]
        colors: [red, grey, blue]
  still-left:
    estimate: Rome and its allies could call on 770,000 men. Suppose that 100,000 are lost and towns with another 220,000 change sides. How many men remain for each of Hannibal's 50,000?
    answer: 9
    unit: men
    tolerance: 0.06
    hint: Take away both losses before you divide.
    why: 770,000 − 320,000 = 450,000, which is 9 times 50,000. Not all could serve at once, but Rome could lose an army and raise another. Hannibal could not.
  prisoners:
    gap: After his victories Hannibal kept his Roman prisoners but sent the other Italians home free. His real target was Rome's ___.
    answer: alliances
    wrong: [walls, fleet, treasury]
    hint: What would those men tell their home towns?
    why: He understood where Rome's strength lay. Much of southern Italy did join him after Cannae, but the centre stayed loyal, and that was enough.
  long-game:
    text: Rome now avoided great battles with Hannibal. It shadowed him with one army, while others retook the rebel towns and conquered his base in Spain. Then **Scipio** invaded Africa. Carthage called Hannibal home after fifteen years in Italy, and at Zama he lost.
  war-order:
    timeline: Order these moves in the war between Hannibal and Rome.
    answer:
      Hannibal crosses the Alps: 218 BCE
      A Roman army is surrounded at Cannae: 216 BCE
      Rome retakes Capua, an ally that had changed sides: 211 BCE
      Scipio lands in Africa: 204 BCE
      Hannibal, called home, is beaten at Zama: 202 BCE
    hint: Allies deserted only after a disaster, and Hannibal left only when his own city was in danger.
    why: Cannae shook some allies loose, but Rome had enough men to win them back and attack elsewhere at the same time. Hannibal could be in only one place.
