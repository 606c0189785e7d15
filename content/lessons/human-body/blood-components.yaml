takeaway: Blood is a watery plasma that carries red cells for oxygen, white cells for defence and platelets for plugging leaks.
keywords: [blood, red blood cells, white blood cells, platelets, plasma, haemoglobin, clot, scab, anaemia, iron]
steps:
  spin-it:
    title: Half of your blood is yellow
    text: Blood looks like one red liquid. Spin a tube of it very fast, though, and the heavier parts sink. The liquid left on top is **plasma**, which is mostly water. It carries dissolved food, salts and waste. All the redness was in the cells.
    figure:
      alt: A tube of blood separates as it spins. It ends with plasma in the top 55 per cent, a very thin pale layer, and red cells in the bottom 45 per cent.
      drawing:
        height: 206
        sliders:
          minutes: { label: Spinning time, min: 0, max: 10, step: 1, value: 0, unit: min }
        svg: |
          <repeat n=11><path d="M86 {188 - i*16} h{i%5 == 0 ? -10 : -5}" color=muted sw=1.2/></repeat>
          <repeat n=3><text x=70 y={188 - i*80} anchor=end color=muted>{i*50}%</text></repeat>
          <rect x=94 y=28 w=52 h=160 rx=5 fill="{rgb(205 - minutes*5, 40 - minutes*2, 48)}"/>
          <rect if="minutes > 0" x=94 y=28 w=52 h={minutes*8.8} fill=#F6D878/>
          <rect if="minutes > 7" x=94 y={26 + minutes*8.8} w=52 h=2.5 fill=white/>
          <path d="M93 16 V181 q0 8 8 8 H139 q8 0 8 -8 V16" color=muted sw=2.5/><rect x=88 y=4 w=64 h=16 rx=4 fill=purple-mid/><path d="M102 36 V176" color=white sw=4 opacity=0.3/>
          <label if="minutes == 0" x=230 y=108 to=140,108>Whole blood</label>
          <label if="minutes > 1" x=226 y={28 + minutes*4} to=140,{28 + minutes*4}>Plasma</label>
          <label if="minutes > 7" x=236 y=110 to=146,{27 + minutes*8.8} w=90>White cells and platelets</label>
          <label if="minutes > 1" x=230 y=164 to=140,164>Red cells</label>
  red-litres:
    estimate: Spin this sample fully. If its owner has 5 litres of blood, about how many litres are red cells?
    figure: spin-it
    answer: 2.25
    unit: litres
    tolerance: 0.12
    hint: Read the height of the red layer against the scale.
    why: Red cells fill about 45% of the tube, and 45% of 5 litres is 2.25 litres.
  microscope:
    text: Under a microscope, three kinds of thing float in the plasma. **Red cells** carry oxygen. **White cells**, about one for every 700 red ones, hunt germs. **Platelets** are sticky scraps of cell that plug leaks.
    figure:
      alt: A microscope view with many round red cells that have pale centres, one larger white cell with a lobed nucleus, and a few tiny platelets.
      caption: A dye makes the white cell and platelets purple.
      drawing:
        height: 204
        svg: |
          <circle cx=106 cy=102 r=98 fill=#FCF1DC stroke=muted/>
          <repeat n=27><g if="i > 2 and i != 16" transform="translate({106 + 16*sqrt(i + 0.5)*cosd(i*137.5)} {102 + 16*sqrt(i + 0.5)*sind(i*137.5)})"><circle cx=0 cy=0 r=11.5 fill=#DB4545/><circle cx=0 cy=0 r=5 fill=#F29A94/></g></repeat>
          <circle cx=106 cy=100 r=19 fill=#EADCF7 stroke=#9672C4 sw=1.2/><path d="M97 106 L98 95 L108 92 L115 102" color=#6437A3 sw=4/><g fill=#6437A3><circle cx=98 cy=106 r=5.5/><circle cx=103 cy=92 r=5.5/><circle cx=115 cy=102 r=5.5/></g>
          <g fill=#8A55C7><ellipse cx=152 cy=140 rx=3.5 ry=2.5/><ellipse cx=161 cy=144 rx=2.5 ry=3/><ellipse cx=153 cy=149 rx=3 ry=2.3/></g>
          <label x=262 y=40 to=172,62>Red cell</label><label x=266 y=96 to=124,98>White cell</label><label x=262 y=156 to=165,145>Platelets</label>
  diagnose:
    match: Match each blood test to the patient's likely complaint.
    answer:
      Too few red cells: Breathless on the stairs
      Too few white cells: One infection after another
      Too few platelets: Nosebleeds that will not stop
    hint: Think about which job is going undone.
    why: Fewer red cells deliver less oxygen, which is called anaemia. Fewer white cells let germs multiply, and fewer platelets leave leaks open.
  haemoglobin:
    title: Why bother with red cells?
    text: Oxygen barely dissolves in water. A litre of plasma carries about 3 millilitres of it, but a litre of blood carries **200**. Red cells are stuffed with **haemoglobin**, a red protein whose iron atoms grab oxygen in the lungs and release it where it is scarce.
    icon: drop-of-blood
  la-paz:
    tap: You move to La Paz in Bolivia, 3,600 m up, where the air is thin. How does your blood adjust over the next weeks?
    answer: It gains extra red cells
    wrong:
      It gains white cells: The trouble is a shortage of oxygen, and white cells do not carry it.
      It gains a lot more plasma: Plasma holds very little oxygen, so more of it would hardly help.
    hint: Each cell now leaves the lungs less fully loaded. How could deliveries be kept up?
    why: More carriers make up for lighter loads. Your bone marrow, which already makes about two million red cells a second, speeds up.
  clotting:
    icon: adhesive-bandage
    text: Blood also repairs its own pipes. Platelets slide past a healthy vessel wall, but stick to a **torn** one, and then to each other. They help turn a dissolved protein in the plasma into a net of threads. The net traps red cells and becomes a **clot**.
  grazed-knee:
    timeline: You graze your knee. Order the stages of the repair.
    answer:
      Platelets stick to the torn edges: Within seconds
      A net of threads traps red cells: Within minutes
      The clot dries into a scab: Within hours
      New skin is complete underneath: After a week or two
    hint: A quick, weak patch comes before a strong one, and the lasting repair comes last.
    why: Platelets make a soft plug and threads reinforce it. The dried clot then shelters the skin cells as they divide.
  carbon-monoxide:
    tap: Carbon monoxide from a faulty heater clings to haemoglobin far more tightly than oxygen does. Why is that so dangerous?
    answer: Oxygen reaches the lungs but has too few carriers
    wrong:
      The gas blocks the windpipe: Air still moves freely, which is why victims often notice nothing.
      The blood can no longer form clots: Clotting is the work of platelets and plasma, not haemoglobin.
    hint: What normally sits in the places that this gas has taken?
    why: With its haemoglobin occupied, blood cannot carry enough oxygen, however well you breathe. The gas has no smell, so homes that burn fuel need an alarm.
