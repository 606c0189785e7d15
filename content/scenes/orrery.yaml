sun: |
  <glow r="60" color="#F97316"/><glow r="52" color="#FDBA74"/><glow r="40" color="#FDE68A"/>
  <circle r="17" fill="#FFE9A8"/><glow r="24"/>
planets:
  - name: Mercury
    semiMajorAxis: 0.387
    pictureSize: 13
    fact: Its orbit is the least circular of the eight. Watch it speed up as it swings close to the Sun.
    lessonId: elliptical-orbits-and-equal-areas
    svg: |
      <sphere color="#A39A8F"><noise color="#5E5750" count="3" seed="11" opacity=".75"/>
      <noise color="#E5DED3" count="14" seed="12" opacity=".3"/></sphere>
  - name: Venus
    semiMajorAxis: 0.723
    pictureSize: 17
    fact: Venus comes closer to Earth than any other planet does, overtaking us every 584 days.
    lessonId: venus-runaway-greenhouse
    svg: |
      <sphere color="#F0DCAE"><noise r="130" color="#C99A52" count="7" flatten=".4" rotate="-20" opacity=".6"/>
      </sphere>
  - name: Earth
    semiMajorAxis: 1
    pictureSize: 18
    fact: We are nearest to the Sun in early January. The seasons come from the tilt of our axis, not from distance.
    lessonId: axial-tilt-and-seasons
    svg: |
      <circle r="50.6" fill="none" stroke="#60A5FA" stroke-width="1.6" opacity=".45"/><sphere><earth/>
      <circle r="50" fill="#2B7BEA" opacity=".16"/>
      <noise r="110" count="9" seed="8" flatten=".5" rotate="-15" opacity=".5"/></sphere>
  - name: Mars
    semiMajorAxis: 1.524
    pictureSize: 16
    fact: Earth and Mars line up about every 26 months, which is why missions to Mars leave in batches.
    lessonId: hohmann-transfer
    svg: |
      <sphere color="#D0703F"><noise color="#6B3524" count="3" seed="5" opacity=".75"/>
      <noise color="#F2B383" count="14" seed="6" opacity=".3"/><ellipse cy="-48" rx="16" ry="6" fill="#FFF4EC"/>
      </sphere>
  - name: Jupiter
    semiMajorAxis: 5.203
    pictureSize: 30
    fact: Probes bound for the outer planets often swing past Jupiter to gain speed from its orbital motion.
    lessonId: gravity-assist
    svg: |
      <filter id="swirl" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
      <feTurbulence baseFrequency=".08 .2" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="4"/>
      <feGaussianBlur stdDeviation=".6"/></filter><sphere r="50" color="#EBDCC3"><g fill="none" filter="url(#swirl)">
      <path d="M-55 -44Q0 -37 55 -44" stroke="#A8947E" stroke-width="14"/>
      <path d="M-55 -28Q0 -21 55 -28" stroke="#C49A70" stroke-width="4"/>
      <path d="M-55 -15Q0 -8 55 -15" stroke="#B06F45" stroke-width="10"/>
      <path d="M-55 -4Q0 3 55 -4" stroke="#DDBB8C" stroke-width="2"/>
      <path d="M-55 8Q0 15 55 8" stroke="#B97B50" stroke-width="10"/>
      <path d="M-55 24Q0 31 55 24" stroke="#C7A581" stroke-width="4"/>
      <path d="M-55 39Q0 46 55 39" stroke="#A08C78" stroke-width="14"/>
      <ellipse cx="-14" cy="18" rx="9" ry="5.5" fill="#C8552F" stroke="#F3E3CB" stroke-width="1.5"/></g></sphere>
  - name: Saturn
    semiMajorAxis: 9.537
    pictureSize: 56
    fact: Jupiter overtakes Saturn about every 20 years. In December 2020 they appeared a tenth of a degree apart.
    lessonId: planetary-rings-and-roche-limit
    svg: |
      <g transform="rotate(-18)"><g transform="scale(1 .36)" fill="none" stroke-linecap="butt">
      <path d="M-30 0A30 30 0 0 1 30 0" stroke="#6B5F4E" stroke-width="5"/>
      <path d="M-38 0A38 38 0 0 1 38 0" stroke="#E2CDA2" stroke-width="9.5"/>
      <path d="M-47.3 0A47.3 47.3 0 0 1 47.3 0" stroke="#B5A483" stroke-width="5.4"/></g>
      <filter id="swirl" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
      <feTurbulence baseFrequency=".08 .2" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="0.77"/>
      <feGaussianBlur stdDeviation=".6"/></filter><sphere r="22" color="#EBD6A4"><g fill="none" filter="url(#swirl)">
      <path d="M-24.2 -16.72Q0 -13.64 24.2 -16.72" stroke="#B9A276" stroke-width="7.04"/>
      <path d="M-24.2 -7.92Q0 -4.84 24.2 -7.92" stroke="#D2B478" stroke-width="3.52"/>
      <path d="M-24.2 4.4Q0 7.48 24.2 4.4" stroke="#D6B87E" stroke-width="3.96"/>
      <path d="M-24.2 14.96Q0 18.04 24.2 14.96" stroke="#B9A276" stroke-width="5.28"/></g></sphere>
      <g transform="scale(1 .36)" fill="none" stroke-linecap="butt">
      <path d="M-30 0A30 30 0 0 0 30 0" stroke="#6B5F4E" stroke-width="5"/>
      <path d="M-38 0A38 38 0 0 0 38 0" stroke="#E2CDA2" stroke-width="9.5"/>
      <path d="M-47.3 0A47.3 47.3 0 0 0 47.3 0" stroke="#B5A483" stroke-width="5.4"/></g></g>
  - name: Uranus
    semiMajorAxis: 19.19
    pictureSize: 22
    fact: Uranus is tipped on its side, so each pole has about 42 years of daylight and then 42 of darkness.
    lessonId: keplers-third-law
    svg: |
      <filter id="swirl" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
      <feTurbulence baseFrequency=".08 .2" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="4"/>
      <feGaussianBlur stdDeviation=".6"/></filter><sphere r="50" color="#A6DEE3"><g fill="none" filter="url(#swirl)">
      <path d="M-55 -34Q0 -27 55 -34" stroke="#C3EBEC" stroke-width="20"/>
      <path d="M-55 10Q0 17 55 10" stroke="#9AD4DC" stroke-width="10"/></g></sphere>
  - name: Neptune
    semiMajorAxis: 30.07
    pictureSize: 22
    fact: The outermost planet has the longest path and also moves slowest, at 5.4 km a second.
    lessonId: keplers-third-law
    svg: |
      <filter id="swirl" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
      <feTurbulence baseFrequency=".08 .2" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="4"/>
      <feGaussianBlur stdDeviation=".6"/></filter><sphere r="50" color="#5B93DE"><g fill="none" filter="url(#swirl)">
      <path d="M-55 -30Q0 -23 55 -30" stroke="#4E82D0" stroke-width="14"/>
      <path d="M-55 -12Q0 -5 55 -12" stroke="#BBD7F7" stroke-width="1.5"/>
      <path d="M-55 26Q0 33 55 26" stroke="#4677C6" stroke-width="12"/></g></sphere>
