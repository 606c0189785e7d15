title: Inside the body
order: 6
kind: expedition
group: Expeditions
blurb: Ride a capsule through the gut
about: >-
  Follow a camera capsule along the eight metres of the digestive tract, past the heart, lungs and
  liver. Scroll to travel, and tap whatever you meet. Organs, cells and molecules are not drawn to
  scale. The read-outs are typical of a meal in an adult, and vary a lot between people. The scale
  stretches where discoveries crowd together.
lessons: [digestion-and-absorption, cells-tissues-and-organs, enzyme-active-sites]
cover:
  background: ['#4A0D2E', '#A83A55']
  svg: |
    <g fill="none"><ellipse cx="160" cy="116" rx="84" ry="72" stroke="#FB7185" stroke-width="14" opacity="0.1"/>
    <ellipse cx="160" cy="116" rx="112" ry="96" stroke="#FB7185" stroke-width="14" opacity="0.2"/>
    <ellipse cx="160" cy="116" rx="140" ry="120" stroke="#FB7185" stroke-width="14" opacity="0.3"/>
    <ellipse cx="160" cy="116" rx="168" ry="144" stroke="#FB7185" stroke-width="14" opacity="0.4"/>
    <ellipse cx="160" cy="116" rx="196" ry="168" stroke="#FB7185" stroke-width="14" opacity="0.5"/>
    <glow x="160" y="116" r="110" color="#FED7AA"/><g transform="translate(162 118) scale(1.25)">
    <path d="M-8-52q0 22 12 26M-22 22q-22-6-24 24" stroke="#FDA4AF" stroke-width="14"/>
    <linearGradient id="fill-1" x2="0" y2="1"><stop offset="0" stop-color="#FECDD3"/>
    <stop offset="1" stop-color="#F0627E"/></linearGradient>
    <path d="M-2-30Q40-52 48-4 48 44 0 42-22 40-28 22-24 10-8 10 8 0-2-30" fill="url(#fill-1)"/>
    <path d="M22-22Q36 10 6 26M34-14Q42 16 20 30M14-12Q18 10-4 20" stroke="#BE123C55" stroke-width="2.5"/></g>
    <g transform="translate(90 78) scale(0.5) rotate(-40)"><glow y="30" r="30" color="#FEF9C3"/>
    <rect x="-24" y="-48" width="48" height="92" rx="24" fill="#E0F2FE"/>
    <linearGradient id="fill-2" x2="0" y2="1"><stop offset="0" stop-color="#FDE047"/>
    <stop offset="1" stop-color="#F59E0B"/></linearGradient>
    <path d="M-24 10v-34a24 24 0 0 1 48 0v34Z" fill="url(#fill-2)"/><sphere y="24" r="11" color="#0369A1"/></g>
    <g transform="translate(248 160) scale(0.5)"><glow r="58" color="#FFE4E6"/><g>
    <g transform="rotate(10) translate(0,-26)"><linearGradient id="fill-3" x2="0" y2="1">
    <stop offset="0" stop-color="#F87171"/><stop offset="1" stop-color="#DC2626"/></linearGradient>
    <ellipse rx="26" ry="20" fill="url(#fill-3)"/><linearGradient id="fill-4" x2="0" y2="1">
    <stop offset="0" stop-color="#991B1B"/><stop offset="1" stop-color="#EF4444"/></linearGradient>
    <ellipse rx="13" ry="9" fill="url(#fill-4)"/></g></g><g><g transform="rotate(130) translate(0,-26)">
    <ellipse rx="26" ry="20" fill="url(#fill-3)"/><ellipse rx="13" ry="9" fill="url(#fill-4)"/></g></g><g>
    <g transform="rotate(250) translate(0,-26)"><ellipse rx="26" ry="20" fill="url(#fill-3)"/>
    <ellipse rx="13" ry="9" fill="url(#fill-4)"/></g></g></g></g>
