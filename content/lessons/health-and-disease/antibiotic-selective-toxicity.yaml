takeaway: A good antibiotic attacks something that bacteria need and your cells lack, such as the wall that stops them from bursting.
keywords: [penicillin, antibiotic, selective toxicity, cell wall, peptidoglycan, ribosome, bacteria, side effects, antifungal]
steps:
  bleach:
    title: Killing germs is easy
    icon: pill
    text: Bleach kills bacteria far faster than penicillin does. Yet you can take grams of penicillin a day, and it will pass among trillions of your cells and destroy only bacteria. How does it tell them apart?
    reveal: It does not need to. It jams an enzyme that **your cells do not have**.
  wall:
    text: Water pushes into a bacterium by osmosis, to pressures like a car tyre's or higher. It survives inside a net of **peptidoglycan**, made of sugar chains tied together by cross-links. To grow, it cuts the net and ties in new material. Penicillin blocks the tying, but the cutting goes on.
    figure:
      alt: A rod-shaped bacterium wrapped in a net. As it grows in penicillin, links go missing in the middle, the membrane bulges through the gap and the cell bursts.
      drawing:
        height: 190
        sliders:
          s: { label: Growth in penicillin, stages: [Intact, Links missing, Bulging, Burst], value: 0 }
        svg: |
          <defs><clipPath id=rod><rect x=36 y=84 w=248 h=88 rx=44/></clipPath></defs>
          <circle if="s == 2" cx=160 cy=70 r=40 fill=teal-mid/>
          <rect x=40 y=88 w=240 h=80 rx=40 fill=teal-mid opacity="{s == 3 ? 0.25 : 1}"/>
          <g clip-path="url(#rod)"><repeat n=16>
            <path if="s < 2 or abs(i - 7.5) > 1" d="M{40+i*16} 84q8 44 0 88" color=brown sw=3/>
            <path if="abs(i - 7) >= min(s, 2)*1.5" d="M{42+i*16} {98+(i%2)*9}h16m-14 18h16m-16 18h16m-17 18h16" color=ink sw=2/>
          </repeat></g>
          <repeat n=22><circle if="s == 3" cx={160+(noise(i)-0.5)*(40+i*7)} cy={96-i*4} r={2+3*noise(i+30)} fill=teal-mid/></repeat>
          <g if="s == 0"><label x=76 y=48 to=105,90>Sugar chain</label><label x=226 y=48 to=210,98>Cross-link</label></g>
  three-flasks:
    tap: Penicillin is added to three flasks of the same sensitive bacteria. In which do the most cells burst?
    answer: Growing fast, in watery broth
    wrong:
      Dormant, in watery broth: A cell that is not growing is not cutting its wall, so no gaps open.
      Growing fast, in broth as concentrated as the cell: The walls fail, but no water rushes in to burst the cells.
    hint: Bursting needs both a weakened net and pressure behind it.
    why: Growth opens the gaps and osmosis supplies the force. Take away either, and many cells survive the drug.
  targets:
    text: Harming the germ but not the patient is **selective toxicity**. Each class of antibiotic exploits a difference. Bacterial ribosomes are built differently from yours, and tetracyclines jam them. Most bacteria must make the vitamin folate, which you simply eat, and sulfonamides block that.
    figure:
      alt: Bacteria have a peptidoglycan wall and bacterial ribosomes. Fungi have a wall of glucan and chitin, and human-like ribosomes. Humans have no wall. Viruses have neither a wall nor ribosomes.
      table: |
        _ | Wall | Ribosomes
        Bacterium | Peptidoglycan @teal | Bacterial type @teal
        Fungus | Glucan, chitin @orange | Like yours
        Human | None | Yours
        Virus | None | Borrows yours
  choose-drug:
    match: Match each infection to the kind of drug that could treat it selectively.
    figure: targets
    answer:
      Mycoplasma, a bacterium with no wall: Jams bacterial ribosomes
      Candida, a fungus: Blocks the making of glucan
      Herpes, a virus: Blocks its own gene-copying enzyme
    hint: Look for something that each germ has and you lack.
    why: Penicillin would fail against all three, since none has peptidoglycan. Each still differs from you in some other way.
  margin:
    text: Selectivity is a matter of degree. One measure divides the concentration that harms human cells by the concentration that stops the germ. The bigger the ratio, the more room there is for a safe dose.
    formula: \text{selectivity} = \frac{\text{toxic to us}}{\text{stops the germ}}
    spoken: selectivity equals the concentration toxic to us divided by the concentration that stops the germ
  candidates:
    sort: Order these candidate drugs by selectivity. All concentrations are in mg/L.
    answer: ["Stops germs at 0.1, harms us at 0.2", "Stops germs at 50, harms us at 1,000", "Stops germs at 2, harms us at 400"]
    ends: [Least selective, Most selective]
    hint: Divide the harmful concentration by the effective one.
    why: The ratios are 2, 20 and 200. The most potent compound is the worst medicine of the three.
  mitochondria:
    gap: Some antibiotics that jam bacterial ribosomes cause side effects at high doses. They also hit the ribosomes in your ___, which descend from bacteria.
    answer: mitochondria
    wrong: ["lysosomes", "Golgi stacks", "cell membranes"]
    hint: Which organelle has its own loop of DNA?
    why: Mitochondria still have ribosomes of the bacterial kind. A drug is only as selective as its target is different.
  bystanders:
    text: Penicillin is not harmless to everyone, since some people's immune systems react to it. Nor can it tell harmful bacteria from the useful ones in your gut, which have the same walls. That is why a course of antibiotics so often upsets digestion.
