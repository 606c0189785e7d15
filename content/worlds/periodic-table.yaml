title: Periodic table
order: 22
kind: elements
group: Experiments
blurb: Melt and boil all 118 elements
about: >-
  Everything you can touch is made of these. Tap an element to see its atom, and enlarge the
  table for bigger tiles. Colour it by a property to see the pattern repeat, or change the
  temperature to melt and boil the elements at normal pressure. Ionisation is the energy that removes
  one electron. Bond pull is electronegativity, on Pauling's scale. The rings count electrons in
  shells and are not real orbits. For the heaviest elements, shells and families are predictions. For
  short-lived elements, the mass is that of one isotope.
credit: Element data from PubChem, US National Library of Medicine.
lessons: [periodic-table-groups-and-trends, electron-shells, particle-model-of-states]
cover:
  background: ['#0C1633', '#1F4E79']
  svg: |
    <glow x="160" y="100" r="160" color="#5EB8FF" opacity=".45"/>
    <g stroke-width="14" stroke-dasharray="14 2" stroke-linecap="butt"><path d="M24 76v112" stroke="#FB8A8A"/><path d="M40 92v96" stroke="#FDBA74"/><path d="M49 131h160M49 147h160M49 163h160M49 179h160" stroke="#FCD97D"/><path d="M216 92v96M232 92v96" stroke="#A7E39B"/><path d="M248 92v96" stroke="#5EDDC4"/><path d="M264 92v96" stroke="#7DD3FC"/><path d="M280 92v96" stroke="#93A8FD"/><path d="M296 76v112" stroke="#CDA8FD"/><path d="M49 202h240M49 218h240" stroke="#F9B4DC"/></g>
    <glow x="132" y="76" r="56" color="#FFE9A8" opacity=".7"/>
    <g transform="translate(132 76)" fill="none" stroke="#fff" stroke-width="1.8"><ellipse rx="42" ry="15"/><ellipse rx="42" ry="15" transform="rotate(60)"/><ellipse rx="42" ry="15" transform="rotate(120)"/></g>
    <sphere x="132" y="76" r="9" color="#FB923C"/><circle cx="174" cy="76" r="4" fill="#7DD3FC"/><circle cx="111" cy="40" r="4" fill="#7DD3FC"/><circle cx="111" cy="112" r="4" fill="#7DD3FC"/>
