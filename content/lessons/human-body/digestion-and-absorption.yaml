takeaway: Digestion cuts food into molecules small enough to cross the gut wall, and the folded small intestine soaks them up.
keywords: [digestion, stomach, intestine, gut, enzyme, villi, food, absorption, lactose, fibre]
steps:
  sweet-bread:
    title: Keep chewing
    text: Chew a piece of plain bread for a full minute without swallowing, and it starts to taste faintly sweet. Nobody added sugar. Where did it come from?
    reveal: From the bread. Its starch is made of **sugar units joined in long chains**, and your saliva has begun snipping them off.
    icon: bread
  snipping:
    text: Food is no use until it crosses the wall of your gut into your blood, and only **small** molecules can cross. So your body makes chemical scissors called **enzymes**. Each kind cuts one kind of food, such as starch, protein or fat. That cutting is **digestion**.
    figure:
      alt: A chain of twelve sugar units lies in the gut. Enzymes cut it into pairs and then single units, and the single units cross the wall into the blood.
      drawing:
        height: 180
        sliders:
          s: { label: Starch, stages: [Whole, Partly cut, Fully cut, Absorbed], value: 0 }
        svg: |
          <defs><path id=sugar d="M-9 0 L-4.5 -8 H4.5 L9 0 L4.5 8 H-4.5Z" fill=yellow-mid stroke=orange sw=1.2/></defs>
          <rect x=4 y=4 w=312 h=92 rx=8 fill=surface/><rect x=4 y=120 w=312 h=56 rx=8 fill=red-soft/>
          <repeat n=12><rect x={4 + i*26} y=90 w=26 h=34 rx=6 color=pink sw=1.2/><circle cx={17 + i*26} cy=112 r=4 fill=purple-mid/></repeat>
          <text x=12 y=17 anchor=start bold>Inside the gut</text><text x=12 y=164 anchor=start bold color=red>Blood</text>
          <path if="s == 0" d="M39 60 H281" color=orange/><icon if="s < 2" name=scissors x=166 y=28 size=30/>
          <repeat n=12>
            <use if="s == 0" href=#sugar transform="translate({39 + i*22} 60)"/>
            <use if="s == 1" href=#sugar transform="translate({26 + floor(i/2)*50 + i%2*18} {52 + floor(i/2)%2*18})"/>
            <use if="s == 2" href=#sugar transform="translate({24 + i*25} {40 + i%2*26 + noise(i)*12})"/>
            <use if="s == 3" href=#sugar transform="translate({70 + i*21} {139 + i%2*22})"/>
          </repeat>
  fibre:
    tap: The fibre in lettuce is also made of long sugar chains, but you have no enzyme that cuts it. What does it do at the gut wall?
    figure: snipping
    answer: It stays inside the gut and is carried along
    wrong:
      It enters the blood whole: A whole chain is far too big to cross the wall.
      It crosses if it was chewed well enough: Teeth make smaller crumbs, but cannot cut molecules.
    hint: At which stage are the pieces able to cross?
    why: Uncut chains cannot be absorbed. Fibre travels on to the large intestine, where bacteria feed on some of it.
  the-tube:
    text: Your gut is one long tube. The **stomach** churns a sandwich with acid for a few hours, but absorbs very little. Most cutting and nearly all absorbing of food happen in the narrow **small intestine**. The **large intestine** then takes water back from what is left.
    figure:
      alt: The gullet leads down to the stomach, beside the liver. The coiled small intestine follows, framed by the wider large intestine.
      drawing:
        height: 290
        svg: |
          <path d="M142 44 V60 Q98 66 90 92 L100 190 Q92 240 96 286 H224 Q228 240 220 190 L230 92 Q222 66 178 60 V44Z" fill=brown-soft/><ellipse cx=160 cy=29 rx=24 ry=27 fill=brown-soft/>
          <path d="M160 42 V104 Q161 118 174 124" color=pink-mid sw=7/><ellipse cx=160 cy=41 rx=9 ry=4.5 fill=pink/>
          <path d="M170 120 C182 106 206 116 204 140 C202 166 174 174 156 162 L142 160 L144 150 C160 152 176 148 170 120Z" fill=pink-mid stroke=pink sw=1.5/>
          <path d="M106 132 C106 108 136 108 166 120 C150 134 128 146 110 156 Q105 144 106 132Z" fill=#9C4A36/>
          <path d="M146 155 Q132 156 134 168 Q136 184 150 196 H182 q12 6 0 12 H138 q-12 6 0 12 H182 q12 6 0 12 H148 q-10 6 0 11 q-10 7 -28 2" color=orange sw=10/>
          <path d="M146 155 Q132 156 134 168 Q136 184 150 196 H182 q12 6 0 12 H138 q-12 6 0 12 H182 q12 6 0 12 H148 q-10 6 0 11 q-10 7 -28 2" color=orange-mid sw=7/>
          <path d="M116 248 V192 Q116 178 130 180 Q160 186 192 178 Q206 176 205 192 V238 Q204 256 180 256 Q160 256 160 278" color=purple-mid sw=11/>
          <path d="M116 248 V192 Q116 178 130 180 Q160 186 192 178 Q206 176 205 192 V238 Q204 256 180 256" color=purple-mid sw=16 stroke-dasharray="0.1 11"/>
          <label x=266 y=70 to=161,86>Gullet</label><label x=272 y=132 to=194,138>Stomach</label><label x=46 y=124 to=118,130>Liver</label>
          <label x=274 y=218 to=178,220 w=64>Small intestine</label><label x=46 y=212 to=116,212 w=64>Large intestine</label>
  sandwich-clock:
    timeline: Order these moments in the journey of a sandwich.
    answer:
      Saliva starts cutting its starch: In the first minute
      It is churned in acid: After about 1 hour
      Its last sugars cross into the blood: After about 5 hours
      Its leftovers are dried out: After about a day
    hint: Match each event to a part of the tube, and follow the tube down.
    why: It passes through the mouth, stomach, small intestine and large intestine in turn. Times vary widely, but the last stage is much the slowest.
  villi:
    title: A lining like a towel
    text: A smooth tube would let most of a meal slip past. So the small intestine is folded, and covered in millions of tiny fingers called **villi**, each with its own blood supply. Spread flat, its lining would cover about 30 square metres.
    figure:
      alt: Five finger-shaped villi stand on the gut wall. Each holds a loop of blood vessel, and food molecules lie in the spaces between them.
      drawing:
        height: 160
        svg: |
          <path d="M6 156 V122 h8 q8 0 8 -10 V52 a18 18 0 0 1 36 0 V110 a12 12 0 0 0 24 0 V52 a18 18 0 0 1 36 0 V110 a12 12 0 0 0 24 0 V52 a18 18 0 0 1 36 0 V110 a12 12 0 0 0 24 0 V52 a18 18 0 0 1 36 0 V110 a12 12 0 0 0 24 0 V52 a18 18 0 0 1 36 0 V112 q0 10 8 10 h8 V156Z" color=pink/>
          <path d="M10 142 H310" color=red-mid sw=7/>
          <repeat n=5><path d="M{33 + i*60} 140 V56 a7 7 0 0 1 14 0 V140 M{33 + i*60} 74 l14 10 l-14 10 l14 10" color=red-mid sw=2.5/></repeat>
          <repeat n=24><circle cx={64 + i%4*60 + noise(i)*12} cy={32 + floor(i/4)*15} r=3 fill=yellow-mid stroke=orange sw=0.8/></repeat>
          <text x=160 y=12 color=muted>Each finger is up to 1 mm tall</text>
  surface-gain:
    estimate: A smooth tube the size of the small intestine would have 0.25 m² of lining. The real one has 30 m². How many times as much is that?
    answer: 120
    unit: times
    tolerance: 0.05
    hint: How many quarters fit in one square metre?
    why: 30 ÷ 0.25 = 120. Folds, villi and even tinier bumps on each cell multiply the surface, while the tube stays the same size.
  gut-faults:
    match: Match each fault to the trouble that it causes.
    answer:
      The villi are worn flat: Weight loss despite big meals
      The large intestine is rushed: Watery waste
      The enzyme for milk sugar is missing: Only dairy foods cause upset
      The stomach is made much smaller: Feeling full after a few bites
    hint: Name each part's job, then imagine that job left undone.
    why: Flat villi absorb little, as in coeliac disease. A hurried large intestine leaves water behind. Each enzyme handles one food, and the stomach is a holding tank.
  energy-gel:
    gap: A runner's gel contains glucose, which is single sugar units. Before it can be absorbed, it needs ___.
    answer: no cutting at all
    wrong: [cutting by saliva, cutting by stomach acid]
    hint: What size are the pieces that starch ends up as?
    why: Glucose is what digestion turns starch into. It is already small enough to cross the wall.
