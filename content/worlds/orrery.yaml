title: Orrery
order: 21
kind: orrery
group: Space
blurb: The planets on any date
about: >-
  See where the eight planets really are on any day from 1700 to 2300. Press play to set them moving,
  drag to turn and tilt the model, and tap a planet for its distances. As in a clockwork orrery, the
  orbits start out evenly spaced. Switch to true scale to see how empty the outer solar system is. The
  Sun and planets are always drawn far too large.
lessons: [solar-system-scale-and-au, keplers-third-law, elliptical-orbits-and-equal-areas, planets-and-retrograde-motion]
cover:
  background: ['#0A0E27', '#33205E']
  svg: |
    <stars x="160" y="120" r="200" count="260" opacity=".8"/>
    <g transform="translate(160 116) rotate(-14)" fill="none" stroke="#FCD9A8" stroke-width=".8" opacity=".55">
    <ellipse rx="44" ry="20.24"/><ellipse rx="70" ry="32.2"/><ellipse rx="100" ry="46"/>
    <ellipse rx="135" ry="62.1"/><ellipse rx="175" ry="80.5"/></g><glow x="160" y="116" r="90" color="#F97316"/>
    <glow x="160" y="116" r="50" color="#FDE68A"/><circle cx="160" cy="116" r="17" fill="#FFF1C2"/>
    <g transform="translate(199 98) scale(0.13)"><sphere color="#F0DCAE">
    <noise r="130" color="#C99A52" count="7" flatten=".4" rotate="-20" opacity=".6"/></sphere></g>
    <g transform="translate(140 150) scale(0.22)">
    <circle r="50.6" fill="none" stroke="#60A5FA" stroke-width="1.6" opacity=".45"/><sphere><earth/>
    <circle r="50" fill="#2B7BEA" opacity=".16"/>
    <noise r="110" count="9" seed="8" flatten=".5" rotate="-15" opacity=".5"/></sphere></g>
    <g transform="translate(112 86) scale(0.14)"><sphere color="#D0703F">
    <noise color="#6B3524" count="3" seed="5" opacity=".75"/>
    <noise color="#F2B383" count="14" seed="6" opacity=".3"/><ellipse cy="-48" rx="16" ry="6" fill="#FFF4EC"/>
    </sphere></g><g transform="translate(232 153) scale(0.46)">
    <filter id="swirl4" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
    <feTurbulence baseFrequency=".08 .2" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="4"/>
    <feGaussianBlur stdDeviation=".6"/></filter><sphere r="50" color="#EBDCC3"><g fill="none" filter="url(#swirl4)">
    <path d="M-55 -44Q0 -37 55 -44" stroke="#A8947E" stroke-width="14"/>
    <path d="M-55 -28Q0 -21 55 -28" stroke="#C49A70" stroke-width="4"/>
    <path d="M-55 -15Q0 -8 55 -15" stroke="#B06F45" stroke-width="10"/>
    <path d="M-55 -4Q0 3 55 -4" stroke="#DDBB8C" stroke-width="2"/>
    <path d="M-55 8Q0 15 55 8" stroke="#B97B50" stroke-width="10"/>
    <path d="M-55 24Q0 31 55 24" stroke="#C7A581" stroke-width="4"/>
    <path d="M-55 39Q0 46 55 39" stroke="#A08C78" stroke-width="14"/>
    <ellipse cx="-14" cy="18" rx="9" ry="5.5" fill="#C8552F" stroke="#F3E3CB" stroke-width="1.5"/></g></sphere></g>
    <g transform="translate(66 72) scale(0.75)"><g transform="rotate(-18)">
    <g transform="scale(1 .36)" fill="none" stroke-linecap="butt">
    <path d="M-30 0A30 30 0 0 1 30 0" stroke="#6B5F4E" stroke-width="5"/>
    <path d="M-38 0A38 38 0 0 1 38 0" stroke="#E2CDA2" stroke-width="9.5"/>
    <path d="M-47.3 0A47.3 47.3 0 0 1 47.3 0" stroke="#B5A483" stroke-width="5.4"/></g>
    <filter id="swirl5" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
    <feTurbulence baseFrequency=".08 .2" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="0.77"/>
    <feGaussianBlur stdDeviation=".6"/></filter><sphere r="22" color="#EBD6A4"><g fill="none" filter="url(#swirl5)">
    <path d="M-24.2 -16.72Q0 -13.64 24.2 -16.72" stroke="#B9A276" stroke-width="7.04"/>
    <path d="M-24.2 -7.92Q0 -4.84 24.2 -7.92" stroke="#D2B478" stroke-width="3.52"/>
    <path d="M-24.2 4.4Q0 7.48 24.2 4.4" stroke="#D6B87E" stroke-width="3.96"/>
    <path d="M-24.2 14.96Q0 18.04 24.2 14.96" stroke="#B9A276" stroke-width="5.28"/></g></sphere>
    <g transform="scale(1 .36)" fill="none" stroke-linecap="butt">
    <path d="M-30 0A30 30 0 0 0 30 0" stroke="#6B5F4E" stroke-width="5"/>
    <path d="M-38 0A38 38 0 0 0 38 0" stroke="#E2CDA2" stroke-width="9.5"/>
    <path d="M-47.3 0A47.3 47.3 0 0 0 47.3 0" stroke="#B5A483" stroke-width="5.4"/></g></g></g>
