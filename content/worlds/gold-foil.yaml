title: Rutherford's gold foil
order: 17
kind: experiment
group: Experiments
blurb: Discover the heart of the atom
about: >-
  Nobody could see inside an atom, so Rutherford's team fired particles at it. Drag sideways to choose
  which part of the screen you count and upwards for faster particles, and tap to fire. The simulation
  aims a million particles at random at foil a thousandth of a millimetre thick. It counts every large
  turn but draws only a small sample. The bright beam stands for all the rest.
lessons: [nuclear-model-of-the-atom, coulombs-law-and-electric-fields, atomic-number-and-isotopes]
cover:
  background: ['#140D24', '#5A3410']
  svg: |
    <stars x="160" y="120" r="200" color="#9CFFB0" count="70"/><glow x="190" y="114" r="130" color="#FFB02E"/>
    <g fill="none" stroke="#8CF5B0" stroke-width="2"><path d="M0 52Q200 54 320 26M0 182Q200 180 320 210" opacity=".5"/><path d="M0 82C150 82 180 76 250 0M0 148C150 148 180 156 246 240" opacity=".75"/><path d="M0 110C190 112 180 104 92 44" stroke="#fff" stroke-width="2.5"/></g>
    <glow x="92" y="44" r="22" color="#B8FFD0"/><circle cx="92" cy="44" r="5" fill="#fff"/>
    <sphere x="182" y="102" r="11" color="#FF8A3D"/><sphere x="200" y="104" r="11" color="#FFD666"/><sphere x="176" y="119" r="11" color="#FFD666"/><sphere x="205" y="121" r="11" color="#FF8A3D"/><sphere x="190" y="129" r="11" color="#FFD666"/><sphere x="190" y="114" r="11" color="#FF8A3D"/>
