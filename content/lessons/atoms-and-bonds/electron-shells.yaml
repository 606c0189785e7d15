takeaway: Electrons fill shells from the inside out, and the few in the outermost shell are the ones that do an atom's chemistry.
keywords: [electron shell, energy level, outer electrons, valence, electron configuration, noble gas, neon, ionisation energy]
steps:
  one-more:
    title: One electron apart
    icon: collision
    text: Neon has 10 electrons and reacts with nothing. Sodium has 11 and fizzes violently in water. To see why one more matters so much, chemists pull an atom's electrons off, one at a time, and measure the effort.
  stripping:
    text: Each electron is harder to remove than the last, but look at the **jumps**. Sodium's first comes away easily. The next eight are much harder, and the final two are harder by far. The electrons lie in three layers, called **shells**.
    figure:
      alt: The energy to remove each of sodium's 11 electrons. One is low, eight form a middle group and the last two are very high.
      caption: Each step up the scale is ten times the energy.
      scatter:
        x: { min: 0, max: 12, ticks: [1, 3, 5, 7, 9, 11], title: Electron removed }
        y: { min: 0.5, max: 1000, log: true, title: Energy compared with the first }
        series:
          - { label: Outer, color: orange, points: [[1, 1]] }
          - { label: Middle, color: blue, points: [[2, 9.2], [3, 13.9], [4, 19.2], [5, 26.9], [6, 33.5], [7, 40.6], [8, 51.4], [9, 58.4]] }
          - { label: Inner, color: purple, points: [[10, 285], [11, 321]] }
  find-jump:
    gap: Removing an atom's electrons in turn takes 6, 19, 28, 120 and 154 units of energy. Its outer shell holds ___ electrons.
    answer: 3
    accept: [three]
    hint: The biggest leap marks the break into a deeper shell.
    why: Three come off fairly easily, and then the cost leaps from 28 to 120. The atom is aluminium.
  filling:
    text: Electrons settle as near the nucleus as they can. The first shell has room for **2** and the second for **8**. The third takes **8** before a fourth begins. This simple pattern holds for the first twenty elements.
    figure:
      alt: A shell diagram for any of the first twenty elements. Electrons fill rings of 2, 8 and 8, and those in the outermost ring are orange.
      caption: The rings count electrons. They are not real orbits.
      drawing:
        height: 200
        sliders:
          count: { label: Electrons, min: 1, max: 20, step: 1, value: 11 }
        let:
          names: [Hydrogen, Helium, Lithium, Beryllium, Boron, Carbon, Nitrogen, Oxygen, Fluorine, Neon, Sodium, Magnesium, Aluminium, Silicon, Phosphorus, Sulfur, Chlorine, Argon, Potassium, Calcium]
          starts: [0, 2, 10, 18]
          sizes: [2, 8, 8, 2]
          outer: "count > 18 ? 3 : count > 10 ? 2 : count > 2 ? 1 : 0"
        svg: |
          <circle cx=108 cy=100 r=15 fill=red-mid/>
          <text x=108 y=100 size=12 color=black bold>+{count}</text>
          <repeat n=4 as=shell>
            <circle if="shell <= outer" cx=108 cy=100 r={30 + shell*20} stroke=grey-mid fill=none sw=1.2/>
            <repeat n=8><circle if="i < sizes[shell] and starts[shell] + i < count" cx="{108 + (30 + shell*20)*sind(i*360/sizes[shell])}" cy="{100 - (30 + shell*20)*cosd(i*360/sizes[shell])}" r=5.5 fill="{shell == outer ? 'orange-mid' : 'blue-mid'}"/></repeat>
          </repeat>
          <text x=260 y=86 size=16 bold>{names[count - 1]}</text>
          <text x=260 y=118 color=orange>{count - starts[outer]} in the<br/>outer shell</text>
  outer-order:
    sort: Order these atoms by the number of electrons in their outer shell.
    figure: filling
    answer: ["Potassium, 19 electrons", "Boron, 5 electrons", "Phosphorus, 15 electrons", "Fluorine, 9 electrons"]
    ends: [Fewest, Most]
    hint: Fill 2, then 8, then 8, and see what is left for the last shell.
    why: Potassium is 2, 8, 8, 1. Boron is 2, 3. Phosphorus is 2, 8, 5. Fluorine is 2, 7. A bigger total need not mean more on the outside.
  outside-matters:
    text: When atoms meet, only their outer shells touch. Sodium, arranged 2, 8, 1, has one electron that is easily lost. Fluorine, 2, 7, has one space near its nucleus, where a newcomer is held tightly. What about neon, 2, 8?
    reveal: It has **no loose electron and no good space**. Unable to give or take, it does not react.
  characters:
    match: Match each electron arrangement to the way that the atom behaves.
    answer:
      2, 1: Gives away one electron
      2, 8, 2: Gives away two electrons
      2, 8, 7: Takes one electron
      2, 8, 8: Hardly ever reacts
    hint: Look only at the last number, and compare it with eight.
    why: Lithium and magnesium lose their few outer electrons. Chlorine fills its single space. Argon, like neon, has neither spare electrons nor a space.
  oxygen-twin:
    tap: Oxygen has 8 electrons and joins two hydrogen atoms to make H₂O. Which atom has the same number of outer spaces, and so does likewise?
    answer: Sulfur, with 16
    wrong:
      Fluorine, with 9: It is next in size, but 2, 7 has only one space. It makes HF.
      Argon, with 18: Its outer shell holds eight, whereas oxygen's holds six.
      Nitrogen, with 7: The arrangement 2, 5 has three spaces. It makes NH₃.
    hint: Write out each atom's shells and compare the last numbers.
    why: Oxygen is 2, 6 and sulfur is 2, 8, 6. Sulfur does make H₂S, the gas that smells of rotten eggs.
  helium:
    tap: Helium and magnesium both have two outer electrons. Magnesium burns fiercely, yet helium never burns. Why?
    answer: Two electrons fill the first shell completely
    wrong:
      Gases cannot take part in burning: Hydrogen is a gas, and it burns very well.
      Helium's electrons are a different kind: All electrons are identical. What differs is where they sit.
    hint: Which shell is helium's outer one, and how much room has it?
    why: Helium's pair fills the innermost shell and is gripped very tightly. Magnesium's pair sits far out in a nearly empty third shell.
