takeaway: Athens gave its citizens more direct power than any modern democracy does, but only about one inhabitant in seven was a citizen with a vote.
keywords: [Athens, democracy, Greece, vote, citizen, assembly, lottery, jury, slavery, election]
steps:
  no-election:
    title: A democracy that distrusted elections
    icon: classical-building
    text: In the 400s BCE, Athens filled about a thousand public posts each year, and elected only around a hundred of them. How did it fill the rest?
    reveal: "**By lottery.** Athenians thought that elections favoured the rich and famous. A lottery gives a potter the same chance as a landowner."
  assembly:
    text: Big decisions were not handed to anyone. Up to forty times a year, perhaps 6,000 citizens gathered on a hillside as the **Assembly**. Any of them could speak. Then they voted on taxes, treaties and wars by raising their hands. But who counted as a citizen?
    figure:
      alt: A hundred figures stand for the people of Athens. Removing about 30 enslaved people, 10 free foreigners, 30 citizens' children and 15 citizen women leaves 15 voters.
      caption: Rough shares in about 430 BCE. No census survives.
      drawing:
        height: 170
        sliders:
          stage: { label: Who is left, stages: [Everyone, Without the enslaved, Without foreigners, Without children, Without women], value: 0 }
        let: { remainingCounts: [100, 70, 60, 30, 15] }
        readouts: { Remaining: '{remainingCounts[stage]} in 100' }
        svg: |
          <repeat n=100><g transform="translate({17+floor(i/5)*15} {14+(i%5)*32})" fill="{i < remainingCounts[stage] ? 'blue-mid' : 'line'}"><circle cx=0 cy=0 r=4/><path d="M-5 20L-4 7Q0 3 4 7L5 20Z"/></g></repeat>
  count-voters:
    estimate: Suppose that 300,000 people lived in Athens and its countryside. Remove every group that had no vote. About how many voters are left?
    figure: assembly
    answer: 45000
    unit: voters
    hint: Slide to the last stage, and apply that share to the whole population.
    why: 15 in every 100 of 300,000 is 45,000. Historians' estimates run from about 30,000 to 60,000 men.
  birth:
    text: Wealth was not the test. The poorest rower had a vote, which shocked many rich Greeks. The test was birth. From 451 BCE a voter had to be a free adult man with **two Athenian parents**. A foreign family could live there for generations, paying tax, and stay foreign.
  who-votes:
    tap: Four adults live in the same Athenian street in 420 BCE. Who may vote in the Assembly?
    answer: A poor porter, son of two Athenians
    wrong:
      A rich shield maker who came from Syracuse: Money did not buy a vote. He remained a resident foreigner.
      A priestess from an old Athenian family: She could hold a great religious office, but no woman voted.
      A doctor born in Athens to Corinthians: Being born in the city was not enough. Parentage decided.
    hint: Check sex and parents, and ignore everything else.
    why: Only the porter is a free man of Athenian descent. Inside that circle, rich and poor had one vote each.
  machine:
    text: A century later, juries were picked by machine. Volunteers slotted name tickets into a stone slab. Black and white balls were shaken into a tube and let out one at a time, one for each row. White meant that the whole row served that day.
    figure:
      alt: A stone slab holds six rows of five name tickets. A tube beside it holds one ball for each row. The second and fifth balls are white, so those rows are chosen.
      caption: A simplified kleroterion, or allotment machine.
      drawing:
        height: 206
        svg: |
          <rect x=22 y=26 w=212 h=164 fill=grey-mid/><rect x=14 y=188 w=228 h=12 rx=2 fill=grey-mid/><rect x=14 y=188 w=228 h=12 rx=2 fill=black opacity=0.2/>
          <path d="M28 8H68L58 28V184H38V28Z" fill=brown-mid/>
          <repeat n=6 as=row>
            <circle cx=48 cy={46+row*25} r=8 fill="{row%3 == 1 ? 'white' : 'black'}"/>
            <repeat n=5><rect x={72+i*31} y={41+row*25} w=26 h=10 rx=2 fill=black opacity=0.45/><rect x={74+i*31} y={43+row*25} w=22 h=6 fill="{row%3 == 1 ? 'yellow-mid' : 'brown-mid'}"/></repeat>
            <text x=242 y={46+row*25} anchor=start color="{row%3 == 1 ? 'green' : 'muted'}">{row%3 == 1 ? 'Serves' : 'Goes home'}</text>
          </repeat>
  white-balls:
    gap: An Athenian jury machine has five name tickets in each row, and each white ball selects one row. To pick 200 jurors, the official needs ___ white balls.
    answer: 40
    accept: [forty]
    hint: How many rows hold that many names?
    why: 200 ÷ 5 = 40 rows. With hundreds of jurors, drawn on the morning of the trial, nobody knew whom to bribe.
  generals:
    text: Athenians were not reckless about it. Most posts filled by lot lasted one year and were shared among a board of ten, whose accounts were inspected afterwards. And where a fool could lose a war, they did hold elections. Their generals were elected, and could be chosen again and again.
  safeguards:
    match: Match each worry to the Athenian rule that answered it.
    answer:
      The well-known will win every post: Draw names by lot
      An amateur will lead the fleet: Elect the generals
      An official will pocket public money: Inspect his accounts
      An official will cling to his post: Limit the term to a year
    hint: Some jobs need fairness, some need skill, and all need watching.
    why: The lot spread power widely and elections found skill where it was vital. Audits and short terms limited the harm that any one person could do.
