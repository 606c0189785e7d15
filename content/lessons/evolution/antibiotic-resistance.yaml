takeaway: An antibiotic kills the bacteria that it can and leaves the resistant ones to multiply, so every use selects for resistance.
keywords: [antibiotic resistance, superbug, MRSA, bacteria, penicillin, mutation, selection, infection]
steps:
  wonder-drug:
    title: The drug that stopped working
    icon: pill
    text: In the early 1940s, penicillin killed nearly every strain of a common wound germ, *Staphylococcus aureus*. Today it fails against most of them. The drug is the same. Have our bodies got used to it?
    reveal: Our bodies have not changed either. The **bacteria have evolved**.
  dish:
    text: Bacteria copy themselves in as little as 20 minutes, with occasional mistakes. Among billions, a few may by chance be able to survive a drug. They are **resistant**, shown here in red with a dark spot. Follow what the antibiotic does for them.
    figure:
      alt: A dish of 40 bacteria, of which two are resistant. The drug kills the other 38, the two survivors refill the dish, and a second dose kills none.
      drawing:
        height: 220
        sliders:
          s: { label: Stage, stages: [Before the drug, First treatment, Survivors multiply, Second treatment], value: 0 }
        let: { shares: [2 of 40, 2 of 2, 40 of 40, 40 of 40] }
        readouts: { Resistant: '{shares[s]}' }
        svg: |
          <circle cx=160 cy=110 r=104 fill=surface stroke=grey-mid sw=4/>
          <icon if="s == 1 or s == 3" name=pill x=34 y=34 size=44/>
          <repeat n=40>
            <g transform="translate({160 + 14*sqrt(i+0.5)*cos(i*2.4)} {110 + 14*sqrt(i+0.5)*sin(i*2.4)}) rotate({180*noise(i)})">
              <rect x=-10 y=-4.5 w=20 h=9 rx=4.5 fill="{s > 1 or i%19 == 6 ? 'red-mid' : 'teal-mid'}" opacity="{s == 1 and i%19 != 6 ? 0.12 : 1}"/>
              <circle if="s > 1 or i%19 == 6" r=2.4 fill=black/>
            </g>
          </repeat>
  regrow:
    estimate: One resistant bacterium survives a drug. It and its descendants divide in two every 30 minutes. How many are there after 5 hours?
    answer: 1024
    unit: bacteria
    tolerance: 0.05
    hint: Count the doublings first.
    why: Ten doublings give 1,024. After 15 hours there could be a billion, all carrying the survivor's resistance.
  velvet:
    text: Does the drug create resistance, or only reveal it? In 1952 Esther and Joshua Lederberg grew colonies of bacteria with no drug. They pressed velvet onto the dish, and stamped copies of the pattern onto dishes laced with an antibiotic. A few colonies grew on the copies.
    figure:
      alt: An original dish without drug holds 16 colonies. On each of three stamped copies with the drug, two colonies grow, always in the same two positions.
      caption: A sketch of the method, with example colonies.
      drawing:
        height: 216
        svg: |
          <circle cx=160 cy=50 r=44 fill=surface stroke=grey-mid sw=3/>
          <repeat n=16><circle cx={160 + 9*sqrt(i+0.5)*cos(i*2.4)} cy={50 + 9*sqrt(i+0.5)*sin(i*2.4)} r=4 fill=orange-mid/></repeat>
          <text x=62 y=50 bold>Original,<br/>no drug</text>
          <repeat n=3 as=j>
            <arrow from={128+j*32},{90+(j%2)*8} to={90+j*70},{114-(j%2)*4} color=muted sw=1.5/>
            <circle cx={56+j*104} cy=154 r=42 fill=purple-soft stroke=grey-mid sw=3/>
            <repeat n=2><circle cx={56+j*104 + 9*sqrt(i*5+4.5)*cos((i*5+4)*2.4)} cy={154 + 9*sqrt(i*5+4.5)*sin((i*5+4)*2.4)} r=4 fill=orange-mid/></repeat>
          </repeat>
          <text x=160 y=207 color=purple bold>Three copies, with the drug</text>
  same-spots:
    tap: A dish of colonies that has never met a drug is stamped onto three drugged dishes. Survivors grow at the same two spots on every copy. What does that show?
    figure: velvet
    answer: Those two colonies were resistant before they met the drug
    wrong:
      The drug made some bacteria mutate: New mutations would appear at different spots on each copy.
      Any bacterium can learn to cope, if it is given time: Then survivors would come from colonies all over the dish.
    hint: What do the three copies have in common?
    why: The matching spots all came from the same two original colonies. The mutations arose first, by chance, and the drug only picked them out.
  sharing:
    text: Bacteria have a shortcut too. They pass small loops of DNA to their neighbours, even to other species. A harmless gut bacterium can hand a resistance gene to a dangerous one. A strain that collects defences against many drugs is called a **superbug**.
  chain:
    sort: Someone takes antibiotics for a cold, which is caused by a virus. Order the steps by which this could lead to a resistant infection.
    answer: [A few gut bacteria happen to carry a resistance gene, The drug kills their sensitive neighbours, The resistant ones fill the empty space, The now common gene passes to a harmful germ]
    hint: Variation has to exist before it can be selected.
    why: Antibiotics do nothing to a virus, but they still select among the trillions of bacteria in the gut.
  defences:
    match: Match each measure to the way that it slows resistance.
    answer:
      Not feeding antibiotics to healthy cattle: Removes needless selection
      Washing hands between patients: Stops resistant strains from travelling
      Treating tuberculosis with several drugs at once: One lucky mutation is no longer enough
    hint: Resistance has to arise, be favoured and then spread.
    why: Without the drug, resistance gives no advantage. Hygiene blocks its spread. In a combination, a mutant that survives one drug is killed by another.
  shared-resource:
    text: Resistant bacteria move between people, so you can catch them without ever having taken an antibiotic. That makes these drugs a shared resource. They last longest when they are used only where needed, and as prescribed.
