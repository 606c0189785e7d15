takeaway: In a redox reaction electrons change hands, and a more reactive metal gives its electrons to the ions of a less reactive one.
keywords: [redox, oxidation, reduction, reactivity series, displacement, electrons, galvanising, rust, metals]
steps:
  nail:
    title: Iron into copper?
    text: About a thousand years ago, workers in Song China laid scrap iron in blue water draining from mines, and later scraped copper off it. Had one element become another?
    reveal: No. The copper was already in the water, as blue **ions**. The two metals had traded places.
    figure:
      alt: A grey nail stands in a blue solution. Later, its submerged part is coated in copper and the solution is pale green.
      drawing:
        height: 160
        svg: |
          <repeat n=2><g transform="translate({76 + i*168} 0)">
            <rect x=-46 y=56 w=92 h=72 rx=6 fill="{i == 0 ? 'blue-mid' : 'green-mid'}" opacity={0.7 - i*0.4}/><path d="M-52 28l6 6V122q0 6 6 6H40q6 0 6 -6V28" color=muted/>
            <g transform="translate(-22 126) rotate(24)"><path d="M0 0L-4 -14V-116H-11V-121H11V-116H4V-14Z" fill=grey-mid stroke=black sw=0.6/><repeat n=18 as=j><circle if="i == 1" cx={j%2*6 - 3} cy={-6 - j*3.9} r={3.5 + noise(j)*2} fill=orange-mid/></repeat></g>
          </g></repeat>
          <arrow from=138,88 to=182,88 sw=3/><text x=76 y=146>Iron in Cu²⁺ solution</text><text x=240 y=146>Copper in Fe²⁺ solution</text>
  halves:
    text: Each iron atom hands two electrons to a copper ion. Losing electrons is **oxidation**, whether or not oxygen is involved. Gaining them is **reduction**, since the charge goes down. One cannot happen without the other, so the pair is called **redox**.
    formula:
      - \ce{Fe -> Fe^2+ + 2e-}
      - \ce{Cu^2+ + 2e- -> Cu}
    spoken: Iron becomes iron two plus and two electrons. Copper two plus and two electrons become copper
  roles:
    match: Zinc fizzes in hydrochloric acid. Zn becomes Zn²⁺, H⁺ becomes H₂ gas, and Cl⁻ stays dissolved. Match each to what happens to it.
    answer: { Zn: Oxidised, H⁺: Reduced, Cl⁻: Neither }
    hint: Follow each one's charge. Does it rise, fall or stay?
    why: Zinc goes from 0 to 2+ by losing electrons. Hydrogen goes from 1+ to 0 by gaining them. Chloride only looks on.
  electron-count:
    gap: Aluminium atoms become Al³⁺, while Cu²⁺ ions become copper. No electron is left over, so 4 mol of aluminium makes ___ mol of copper.
    answer: 6
    accept: [six]
    hint: Count the electrons given, then share them among the copper ions.
    why: 4 × 3 = 12 mol of electrons, and each copper ion takes two.
  series:
    text: Put copper into a solution of Fe²⁺, and nothing happens. The trade goes one way. By testing pairs, chemists rank metals in a **reactivity series**. A metal gives electrons to the ions of any metal below it.
    figure:
      alt: A staircase descends from magnesium through zinc, iron, tin, copper and silver to gold. Electrons pass down it, from a metal to the ions of a lower one.
      drawing:
        height: 196
        let: { names: [Magnesium, Zinc, Iron, Tin, Copper, Silver, Gold], hues: [grey, grey, grey, grey, orange, grey, yellow] }
        svg: |
          <repeat n=7><rect x=6 y={6 + i*27} w={92 + i*26} h=24 rx=5 fill={hues[i]}-mid/><rect x=6 y={6 + i*27} w={92 + i*26} h=24 rx=5 fill=white opacity=0.3/><text x={91 + i*26} y={18 + i*27} anchor=end color=black bold>{names[i]}</text></repeat>
          <arrow from=122,14 to=280,178 color=blue sw=3/><text x=254 y=48 w=116 color=blue>Electrons pass from a metal to ions lower down</text>
  unknowns:
    sort: Metal Q gets coated when dipped in ions of P, but not in ions of R. Metal P gets coated in ions of S. Order the four by reactivity.
    answer: [R, Q, P, S]
    ends: [Most reactive, Least reactive]
    hint: A coating means that the solid metal gave electrons to the dissolved one.
    why: Q gives electrons to P's ions, and P to those of S. Q cannot give them to R's ions, so R stands above it.
  sacrifice:
    icon: ship
    text: Rusting is iron losing electrons to oxygen. Shipbuilders bolt blocks of zinc to a steel hull, and replace them every few years. How does that protect steel that the blocks do not cover?
    reveal: When two metals touch in water, the **more reactive** one supplies the electrons. They flow through the hull, and the zinc dissolves instead.
  scratches:
    tap: One iron sheet is coated in zinc and another in tin. Both are scratched down to the iron and left in the rain. Which scratch rusts?
    figure: series
    answer: Only the one in the tin
    wrong:
      Only the one in the zinc: Zinc is above iron, so it corrodes in the iron's place.
      Both equally: Both expose iron, but one coating keeps supplying it with electrons.
    hint: In each pair of touching metals, which is higher in the series?
    why: Iron is above tin, so it sacrifices itself for the coating. A scratched tin can rusts quickly, while a scratched zinc-coated bucket does not.
  history:
    timeline: The more reactive a metal, the harder it is to push electrons back on to its ions. Order these by when people first smelted them from ore.
    text: Aluminium is more reactive than iron, and iron more than copper.
    answer:
      Copper: about 5000 BCE
      Iron: about 2000 BCE
      Aluminium: 1820s
    hint: Which ions take their electrons back most willingly?
    why: Copper ore yields to a simple charcoal fire, and iron needs a well-controlled furnace. Aluminium, the commonest metal in the crust, resists charcoal altogether.
