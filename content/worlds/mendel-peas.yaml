title: Mendel's peas
order: 16
kind: experiment
group: Experiments
blurb: Find the colour that hides
about: >-
  Gregor Mendel spent eight years crossing pea plants in a monastery garden, and counted what came up.
  Drag sideways to choose the parents and upwards to count more seeds, and tap to harvest. Every
  simulated seed gets one gene copy at random from each parent, so the counts vary from run to run.
  Seed colour here depends on a single gene. Most traits depend on many.
lessons: [mendelian-inheritance, meiosis-and-recombination, independent-events]
cover:
  background: ['#0C2E24', '#3F8A3A']
  svg: |
    <glow x="160" y="110" r="160" color="#D5F58A" opacity=".55"/><icon name="herb" x="40" y="200" r="64" opacity=".4"/><icon name="herb" x="290" y="40" r="58" rotate="190" opacity=".4"/>
    <g transform="rotate(-16 160 115)"><path d="M44 112C70 52 240 58 280 116 236 176 76 176 44 112z" fill="#7ACB52"/><path d="M56 113C90 76 230 78 266 116 226 152 90 152 56 113z" fill="#17501F"/>
    <path d="M46 112C20 104 22 70 42 72s6 26-4 14" fill="none" stroke="#A5E371" stroke-width="4"/>
    <sphere x="98" y="114" r="20" color="#FFD43B"/><sphere x="139" y="114" r="22" color="#FFD43B"/><sphere x="182" y="115" r="22" color="#FFD43B"/><sphere x="223" y="115" r="20" color="#69E05A"/></g>
