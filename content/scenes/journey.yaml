# size is in metres. A subject is drawn 100 units across, centred on the origin.
- name: Apollo Moon rock
  size: 0.1
  fact: Apollo astronauts brought home 382 kg of rock and soil, much of it in pieces no bigger than a fist. Some are over four billion years old.
  svg: |
    <linearGradient id="lit" x2=".7" y2="1"><stop stop-color="#D6D0C4"/><stop offset=".5" stop-color="#8B857C"/>
    <stop offset="1" stop-color="#26242B"/></linearGradient>
    <path id="rock" d="M-50 6L-38-24-12-36 24-30 46-12 50 14 28 34-10 38-38 28Z" fill="url(#lit)"/>
    <noise color="#1C1A20" count="12" opacity=".5"><use href="#rock"/></noise>
- name: Football
  size: 0.22
  fact: If the Sun were this size, Earth would be a 2 mm seed about 24 metres away.
  lessonId: solar-system-scale-and-au
  svg: |
    <sphere><icon name="soccer-ball" r="58"/></sphere>
- name: Sputnik 1
  size: 0.58
  fact: The first artificial satellite was a polished ball with four long aerials, cut short here. In 1957 it beeped from orbit for three weeks.
  lessonId: circular-orbits-and-weightlessness
  svg: |
    <sphere color="#CBD5E1"><path d="M-8-52Q22 0-8 52" fill="none" stroke="#64748B" stroke-width="1.2"/>
    <glow x="-20" y="-22" r="24"/></sphere>
    <path d="M4-38L58-56M12-12L59-18M12 14L59 22M4 38L58 56" stroke="#E2E8F0" stroke-width="1.6"/>
- name: Astronaut
  size: 1.9
  fact: A spacesuit is a spacecraft for one. It supplies pressure, oxygen and cooling for a spacewalk of about eight hours.
  lessonId: circular-orbits-and-weightlessness
  svg: |
    <g transform="rotate(14)"><rect x="-17" y="-36" width="34" height="40" rx="5" fill="#94A3B8"/>
    <path d="M-12-22L-26-12-30 2M12-22L27-26 32-40M-6 6L-11 26-9 43M6 6L13 24 10 42" fill="none" stroke="#E2E8F0" stroke-width="11"/>
    <rect x="-14" y="-29" width="28" height="39" rx="8" fill="#F8FAFC"/><circle cy="-38" r="12" fill="#F8FAFC"/>
    <sphere y="-38" r="9" flatten=".8" color="#F59E0B"/>
    <rect x="-8" y="-19" width="16" height="11" rx="2" fill="#64748B"/>
    <path d="M-4-14h.1M-15 22h9M8 20h8" stroke="#F97316" stroke-width="3"/>
    <path d="M-30 3v1M32-41v-1M-9 45h-3M10 44h3" stroke="#94A3B8" stroke-width="10"/></g>
- name: Apollo command module
  size: 3.9
  fact: Three people rode home from the Moon in this cone, meeting the atmosphere at 11 km a second.
  lessonId: escape-velocity
  svg: |
    <linearGradient id="metal"><stop stop-color="#94A3B8"/><stop offset=".35" stop-color="#F8FAFC"/>
    <stop offset="1" stop-color="#475569"/></linearGradient><path d="M-50 28Q0 50 50 28Z" fill="#B45309"/>
    <path d="M-50 28L-9-38H9L50 28Q0 38-50 28Z" fill="url(#metal)"/>
    <path d="M-22-17Q0-13 22-17M-9-6H9L12 18H-12Z" fill="none" stroke="#64748B"/>
    <path d="M-24-2h8l-2 8h-10zM24-2h-8l2 8h10z" fill="#1E293B"/><circle cy="3" r="3.5" fill="#1E293B"/>
- name: Hubble Space Telescope
  size: 13.2
  fact: About as long as a bus, Hubble was launched in 1990 to see from above the blurring air. Its main mirror is 2.4 m wide.
  lessonId: light-years-and-lookback-time
  svg: |
    <linearGradient id="metal" x2="0" y2="1"><stop stop-color="#F8FAFC"/><stop offset="1" stop-color="#475569"/>
    </linearGradient><g transform="rotate(-25)"><path d="M-4-30V30" stroke="#94A3B8" stroke-width="2"/>
    <path d="M-30-32H24M-30 32H24" stroke="#3B5FC0" stroke-width="17" stroke-dasharray="12.5 1" stroke-linecap="butt"/>
    <rect x="-14" y="-11" width="58" height="22" fill="url(#metal)"/>
    <rect x="-50" y="-16" width="38" height="32" rx="2" fill="url(#metal)"/>
    <ellipse cx="44" rx="3" ry="11" fill="#0F172A"/><path d="M44-11L52-28" stroke="#CBD5E1" stroke-width="2.5"/>
    <path d="M-26-16V16M8-11V11M26-11V11" stroke="#64748B" stroke-width=".6"/></g>
- name: Space Shuttle
  size: 37
  fact: The orbiter launched like a rocket and landed like a glider. Five of them flew 135 missions between 1981 and 2011.
  lessonId: escape-velocity
  svg: |
    <g transform="rotate(25)">
    <path d="M-7-22L-14 14-32 34V40H32V34L14 14 7-22Z" fill="#CBD5E1" stroke="#475569" stroke-width="1.5"/>
    <path d="M-7 44V-30Q-6-46 0-50Q6-46 7-30V44Z" fill="#F8FAFC"/>
    <path d="M-3-46Q0-53 3-46ZM-5-34Q0-41 5-34Q0-37-5-34M-7 44H7L8 50H-8Z" fill="#334155"/>
    <path d="M0-28V46M-7-28H7M-7 24H7" stroke="#94A3B8" stroke-width=".6"/></g>
- name: International Space Station
  size: 109
  fact: As long as a football pitch, it circles Earth in about 90 minutes. Its crew can see 16 sunrises a day.
  lessonId: circular-orbits-and-weightlessness
  svg: |
    <path d="M-50 0H50" stroke="#94A3B8" stroke-width="3"/>
    <path d="M-45-3V-34M-31-3V-34M31-3V-34M45-3V-34M-45 3V34M-31 3V34M31 3V34M45 3V34" stroke="#D98E32" stroke-width="10" stroke-dasharray="3.5 .4" stroke-linecap="butt"/>
    <path d="M-15 3V20M15 3V20" stroke="#CBD5E1" stroke-width="8" stroke-dasharray="2.5 .4" stroke-linecap="butt"/>
    <path d="M0-20V30M-9-16H10" stroke="#F1F5F9" stroke-width="4.5"/>
    <path d="M-12 27H12" stroke="#3B5FC0" stroke-width="3" stroke-linecap="butt"/>
- name: Asteroid Bennu
  size: 490
  fact: Bennu is a loose pile of rubble held together by its own faint gravity. A probe delivered a sample of it to Earth in 2023.
  svg: |
    <linearGradient id="lit" x2=".7" y2="1"><stop stop-color="#D6D0C4"/><stop offset=".5" stop-color="#66625E"/>
    <stop offset="1" stop-color="#26242B"/></linearGradient>
    <path id="rock" d="M-50 2L-40-22-18-41 2-48 24-38 42-18 50 2 38 26 18 42-2 47-24 38-41 21Z" fill="url(#lit)"/>
    <noise color="#1C1A20" count="12" opacity=".5"><use href="#rock"/></noise>
- name: Meteor Crater
  size: 1200
  fact: An iron meteorite some 50 m wide dug this hole in Arizona about 50,000 years ago.
  lessonId: crater-counting-and-surface-age
  svg: |
    <linearGradient id="bowl" x2="1" y2="1"><stop stop-color="#3F2414"/><stop offset="1" stop-color="#E7B784"/>
    </linearGradient><circle r="54" fill="#B07C4C"/>
    <circle r="49" fill="url(#bowl)" stroke="#EBC79B" stroke-width="2"/><circle r="22" fill="#A9794E"/>
    <noise r="54" color="#4A2A16" count="14" opacity=".4"/>
- name: Comet 67P
  size: 4300
  fact: Two icy lumps that met gently made this duck-shaped comet. In 2014 it became the first on which a probe landed.
  lessonId: elliptical-orbits-and-equal-areas
  svg: |
    <linearGradient id="lit" x2=".7" y2="1"><stop stop-color="#D6D0C4"/><stop offset=".5" stop-color="#6A6A70"/>
    <stop offset="1" stop-color="#26242B"/></linearGradient>
    <path id="rock" d="M-50 20Q-52-6-24-6Q-8-6-4-20Q0-42 26-40Q52-34 48-10Q44 2 26 6Q20 12 22 24Q14 44-18 40Q-44 38-50 20Z" fill="url(#lit)"/>
    <noise color="#1C1A20" count="12" opacity=".5"><use href="#rock"/></noise>
- name: Neutron star
  size: 24000
  fact: More mass than the Sun is packed into a ball the size of a city. Some spin hundreds of times a second.
  lessonId: neutron-stars-and-pulsar-spin
  svg: |
    <radialGradient id="limb" r=".5"><stop stop-color="#F4FAFF"/><stop offset=".55" stop-color="#F4FAFF"/>
    <stop offset=".83" stop-color="#60A5FA"/><stop offset=".845" stop-color="#60A5FA" stop-opacity=".45"/>
    <stop offset="1" stop-color="#60A5FA" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#limb)"/>
    <noise color="#BFDBFE" count="3" opacity=".3"/>
- name: Chicxulub crater
  size: 180000
  fact: Buried under Mexico's Yucatán coast is the scar of the impact that ended the age of the dinosaurs, 66 million years ago.
  lessonId: crater-counting-and-surface-age
  svg: |
    <circle r="53" fill="#17688C"/><path d="M-53 2Q-20-8 4-2T53-4A53 53 0 0 1-53 2Z" fill="#4D7C3A"/>
    <noise r="53" color="#06202B" count="9" opacity=".4"/><g fill="none" stroke="#FDE3B8">
    <circle r="50" stroke-width="1.4" stroke-dasharray="3 3"/><circle r="23" stroke-dasharray="2 3"/></g>
- name: Enceladus
  size: 504000
  fact: This moon of Saturn sprays water into space from an ocean beneath its ice.
  lessonId: tidal-heating-of-moons
  svg: |
    <sphere color="#EEF5FA"><noise color="#BBD0DF" count="3" seed="3" opacity=".75"/>
    <noise color="#fff" count="14" seed="4" opacity=".3"/>
    <path d="M-30 22Q-10 20 4 34M-24 13Q0 12 16 30M-12 6Q12 6 27 24" fill="none" stroke="#5FA8C9" stroke-width="1.2"/>
    </sphere>
- name: Ceres
  size: 940000
  fact: The largest body in the asteroid belt is a dwarf planet. Its bright spots are salt left by water that seeped up from below.
  lessonId: kuiper-belt-and-dwarf-planets
  svg: |
    <sphere color="#85817C"><noise color="#55524F" count="3" seed="21" opacity=".75"/>
    <noise color="#C9C5BE" count="14" seed="22" opacity=".3"/><glow x="-8" y="-10" r="5"/></sphere>
- name: Pluto
  size: 2377000
  fact: Pluto is smaller than our Moon. The western half of its pale heart is a plain of frozen nitrogen.
  lessonId: kuiper-belt-and-dwarf-planets
  svg: |
    <sphere color="#CDAE8C"><noise color="#6E3B28" count="3" seed="9" opacity=".75"/>
    <noise color="#F5E6D0" count="14" seed="10" opacity=".3"/>
    <path d="M4 34Q-22 14-12 2Q-4-4 4 6Q14-4 24 4Q32 16 4 34Z" fill="#FBF0DE" opacity=".85"/></sphere>
- name: The Moon
  size: 3475000
  fact: Just over a quarter as wide as Earth, it drifts 3.8 cm farther from us each year.
  lessonId: giant-impact-origin-of-the-moon
  svg: |
    <sphere color="#D4D4D2"><noise color="#6F7278" count="3" seed="2" opacity=".75"/>
    <noise color="#fff" count="14" seed="3" opacity=".3"/></sphere>
- name: Mars
  size: 6779000
  fact: Mars is about half as wide as Earth, and its surface is nearly as large as all of Earth's dry land.
  lessonId: mars-water-and-atmosphere-loss
  svg: |
    <sphere color="#D0703F"><noise color="#6B3524" count="3" seed="5" opacity=".75"/>
    <noise color="#F2B383" count="14" seed="6" opacity=".3"/><ellipse cy="-48" rx="16" ry="6" fill="#FFF4EC"/>
    </sphere>
- name: Earth
  size: 12742000
  fact: Everyone you have ever met lives here. On an apple-sized Earth, the air you can breathe would be thinner than the peel.
  lessonId: habitable-zone
  svg: |
    <circle r="50.6" fill="none" stroke="#60A5FA" stroke-width="1.6" opacity=".45"/><sphere><earth/>
    <circle r="50" fill="#2B7BEA" opacity=".16"/>
    <noise r="110" count="9" seed="8" flatten=".5" rotate="-15" opacity=".5"/></sphere>
- name: Neptune
  size: 49244000
  fact: Nearly four Earths wide, Neptune has the fastest winds measured on any planet of the solar system, about 2,000 km/h.
  lessonId: planet-formation-and-frost-line
  svg: |
    <filter id="swirl" filterUnits="userSpaceOnUse" x="-60" y="-60" width="120" height="120">
    <feTurbulence baseFrequency=".08 .2" numOctaves="3"/><feDisplacementMap in="SourceGraphic" scale="4"/>
    <feGaussianBlur stdDeviation=".6"/></filter><sphere r="50" color="#5B93DE"><g fill="none" filter="url(#swirl)">
    <path d="M-55 -30Q0 -23 55 -30" stroke="#4E82D0" stroke-width="14"/>
    <path d="M-55 -12Q0 -5 55 -12" stroke="#BBD7F7" stroke-width="1.5"/>
    <path d="M-55 26Q0 33 55 26" stroke="#4677C6" stroke-width="12"/></g></sphere>
- name: Jupiter
  size: 1.398e8
  fact: Eleven Earths would fit across it. It has more than twice the mass of all the other planets together.
  lessonId: gas-giant-interiors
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
- name: Saturn's rings
  size: 2.74e8
  fact: The main rings would reach over two thirds of the way from Earth to the Moon, yet in most places they are only tens of metres thick.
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
- name: The Moon's orbit
  size: 7.69e8
  fact: Light crosses from Earth to the Moon in 1.3 seconds. Apollo crews took three days.
  lessonId: lunar-tides
  svg: |
    <circle r="50" fill="#CBD5E1" fill-opacity=".04" stroke="#CBD5E1" stroke-width=".45"/>
    <glow x="35.4" y="-35.4" r="5" color="#CBD5E1"/><circle cx="35.4" cy="-35.4" r=".9" fill="#fff"/>
    <glow r="5" color="#60A5FA"/><circle r=".83" fill="#BFDBFE"/>
- name: The Sun
  size: 1.392e9
  fact: It is 109 Earths wide and holds over 99.8% of the solar system's mass.
  lessonId: proton-proton-fusion
  svg: |
    <radialGradient id="limb" r=".5"><stop stop-color="#FFF3C4"/><stop offset=".55" stop-color="#FFF3C4"/>
    <stop offset=".83" stop-color="#FB923C"/><stop offset=".845" stop-color="#FB923C" stop-opacity=".45"/>
    <stop offset="1" stop-color="#FB923C" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#limb)"/>
    <noise color="#F59E0B" count="22" opacity=".3"/>
- name: Sirius A
  size: 2.38e9
  fact: The brightest star of our night sky has twice the mass of the Sun and gives out about 25 times as much light.
  lessonId: luminosity-and-apparent-brightness
  svg: |
    <radialGradient id="limb" r=".5"><stop stop-color="#FFFFFF"/><stop offset=".55" stop-color="#FFFFFF"/>
    <stop offset=".83" stop-color="#93B8FD"/><stop offset=".845" stop-color="#93B8FD" stop-opacity=".45"/>
    <stop offset="1" stop-color="#93B8FD" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#limb)"/>
    <noise color="#BFDBFE" count="18" opacity=".3"/>
- name: Pollux
  size: 1.25e10
  fact: Pollux has used up the hydrogen in its core and swollen to about nine times the width of the Sun.
  lessonId: red-giants-and-white-dwarfs
  svg: |
    <radialGradient id="limb" r=".5"><stop stop-color="#FFE2AE"/><stop offset=".55" stop-color="#FFE2AE"/>
    <stop offset=".83" stop-color="#F98A2E"/><stop offset=".845" stop-color="#F98A2E" stop-opacity=".45"/>
    <stop offset="1" stop-color="#F98A2E" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#limb)"/>
    <noise color="#EA7A1C" count="12" opacity=".3"/>
- name: Arcturus
  size: 3.5e10
  fact: Its surface is cooler than the Sun's, but there is so much of it that the star is about 170 times as luminous.
  lessonId: hertzsprung-russell-diagram
  svg: |
    <radialGradient id="limb" r=".5"><stop stop-color="#FFD199"/><stop offset=".55" stop-color="#FFD199"/>
    <stop offset=".83" stop-color="#F26B1D"/><stop offset=".845" stop-color="#F26B1D" stop-opacity=".45"/>
    <stop offset="1" stop-color="#F26B1D" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#limb)"/>
    <noise color="#DB5A12" count="9" opacity=".3"/>
- name: Rigel
  size: 1.0e11
  fact: This blue supergiant uses its fuel so fast that it is nearing its end after only about eight million years.
  lessonId: stellar-mass-and-lifetime
  svg: |
    <radialGradient id="limb" r=".5"><stop stop-color="#EEF5FF"/><stop offset=".55" stop-color="#EEF5FF"/>
    <stop offset=".83" stop-color="#4F86F7"/><stop offset=".845" stop-color="#4F86F7" stop-opacity=".45"/>
    <stop offset="1" stop-color="#4F86F7" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#limb)"/>
    <noise color="#93C5FD" count="10" opacity=".3"/>
- name: Earth's orbit
  size: 2.99e11
  fact: You travel around this path at 30 km a second. Its radius is one astronomical unit, about 150 million km.
  lessonId: solar-system-scale-and-au
  svg: |
    <circle r="50" fill="#60A5FA" fill-opacity=".04" stroke="#60A5FA" stroke-width=".45"/>
    <glow x="-35.4" y="-35.4" r="5" color="#60A5FA"/><circle cx="-35.4" cy="-35.4" r=".9" fill="#fff"/>
    <glow r="7" color="#FDBA74"/><circle r=".5" fill="#FFF3C4"/>
- name: Betelgeuse
  size: 1.0e12
  fact: Roughly 700 Suns would fit across this red supergiant. Its size is uncertain because its distance is hard to measure.
  lessonId: core-collapse-supernovae
  svg: |
    <radialGradient id="limb" r=".5"><stop stop-color="#FFA45C"/><stop offset=".55" stop-color="#FFA45C"/>
    <stop offset=".83" stop-color="#D9301A"/><stop offset=".845" stop-color="#D9301A" stop-opacity=".45"/>
    <stop offset="1" stop-color="#D9301A" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#limb)"/>
    <noise color="#8F1508" count="4" opacity=".3"/>
- name: Jupiter's orbit
  size: 1.56e12
  fact: Five times as far from the Sun as we are, Jupiter needs almost twelve years for one lap.
  lessonId: keplers-third-law
  svg: |
    <circle r="50" fill="#E7C59A" fill-opacity=".04" stroke="#E7C59A" stroke-width=".45"/>
    <glow x="35.4" y="35.4" r="5" color="#E7C59A"/><circle cx="35.4" cy="35.4" r=".9" fill="#fff"/>
    <glow r="7" color="#FDBA74"/><circle r=".5" fill="#FFF3C4"/>
- name: Neptune's orbit
  size: 9.0e12
  fact: Sunlight takes four hours to get here. In 2011 Neptune finished its first orbit since its discovery.
  lessonId: keplers-third-law
  svg: |
    <circle r="50" fill="#7DA9F0" fill-opacity=".04" stroke="#7DA9F0" stroke-width=".45"/>
    <glow x="35.4" y="-35.4" r="5" color="#7DA9F0"/><circle cx="35.4" cy="-35.4" r=".9" fill="#fff"/>
    <glow r="7" color="#FDBA74"/><circle r=".5" fill="#FFF3C4"/>
- name: Black hole M87*
  size: 3.8e13
  fact: The first black hole ever imaged has the mass of about 6.5 billion Suns. Its event horizon is four times as wide as Neptune's orbit.
  lessonId: schwarzschild-radius
  svg: |
    <radialGradient id="ring"><stop offset=".78" stop-color="#000"/><stop offset=".83" stop-color="#1A0500"/>
    <stop offset=".85" stop-color="#FFE2B0"/><stop offset=".9" stop-color="#F97316" stop-opacity=".7"/>
    <stop offset="1" stop-color="#9A2A08" stop-opacity="0"/></radialGradient><circle r="60" fill="url(#ring)"/>
- name: Sedna's orbit
  size: 1.5e14
  fact: This distant icy world takes over 11,000 years to travel its long, thin ellipse.
  lessonId: elliptical-orbits-and-equal-areas
  svg: |
    <g transform="rotate(-30)"><ellipse rx="50" ry="26" fill="none" stroke="#F87171" stroke-width=".6"/>
    <glow x="-42.6" r="6" color="#FDE68A"/><glow x="-49" y="5" r="4" color="#FCA5A5"/></g>
- name: One light-month
  size: 7.9e14
  fact: Light covers this distance in a month. At its speed of 17 km a second, Voyager 1 would need about 1,500 years.
  lessonId: light-years-and-lookback-time
  svg: |
    <linearGradient id="beam"><stop stop-color="#FDE68A" stop-opacity=".1"/><stop offset="1" stop-color="#FEF9C3"/>
    </linearGradient><rect x="-50" y="-1" width="100" height="2" fill="url(#beam)"/>
    <path d="M-50-5V5" stroke="#FDE68A"/><glow x="50" r="10" color="#FEF9C3"/>
- name: Cat's Eye Nebula
  size: 4e15
  fact: A dying star like the Sun puffed off these glowing shells. This bright core is only about a thousand years old.
  lessonId: red-giants-and-white-dwarfs
  svg: |
    <glow r="58" color="#14B8A6"/><filter id="soft"><feGaussianBlur stdDeviation="1.3"/></filter>
    <g fill="#5EEAD4" fill-opacity=".14" stroke-width="2.5" filter="url(#soft)">
    <ellipse rx="49" ry="24" stroke="#FB7185" transform="rotate(-40)"/>
    <ellipse rx="36" ry="27" stroke="#FDBA74" transform="rotate(30)"/>
    <ellipse rx="24" ry="15" stroke="#A5F3FC" transform="rotate(-50)"/></g><glow r="9"/>
- name: Oort cloud
  size: 3e16
  fact: Nobody has seen it, but the paths of comets point to a vast shell of icy bodies around the Sun. Its size is a rough estimate.
  lessonId: kuiper-belt-and-dwarf-planets
  svg: |
    <radialGradient id="shell"><stop offset=".5" stop-color="#93C5FD" stop-opacity="0"/>
    <stop offset=".92" stop-color="#93C5FD" stop-opacity=".4"/>
    <stop offset="1" stop-color="#93C5FD" stop-opacity="0"/></radialGradient><circle r="53" fill="url(#shell)"/>
    <g transform="scale(.4)"><stars r="125" count="420" color="#BFDBFE"/></g>
- name: Crab Nebula
  size: 1.0e17
  fact: Chinese astronomers recorded this star exploding in 1054. The wreckage is still flying outwards at about 1,500 km a second.
  lessonId: core-collapse-supernovae
  svg: |
    <glow r="58" color="#F97316"/><noise color="#F97316" count="4" seed="4"><glow r="58"/><glow r="58"/>
    <glow r="58"/></noise><noise color="#67E8F9" count="6" seed="7"><glow r="40"/><glow r="40"/></noise>
    <glow r="14"/><stars r="40" count="30" seed="4"/>
- name: Orion Nebula
  size: 2.3e17
  fact: New stars are forming in this cloud. You can see it without a telescope, as the smudge in Orion's sword.
  lessonId: star-formation-in-molecular-clouds
  svg: |
    <glow r="58" color="#EC4899"/><noise color="#EC4899" count="4" seed="12"><glow r="58"/><glow r="58"/>
    <glow r="58"/></noise><noise color="#C7D2FE" count="6" seed="15"><glow r="40"/><glow r="40"/></noise>
    <glow r="14"/><stars r="40" count="30" seed="12"/>
- name: Omega Centauri
  size: 1.4e18
  fact: The Milky Way's largest globular cluster holds about ten million stars.
  lessonId: hertzsprung-russell-diagram
  svg: |
    <glow r="55" color="#FDE3B8"/><g transform="scale(.45)"><stars r="111" count="260" color="#BFDBFE"/>
    <stars r="70" count="320" seed="2" color="#FED7AA"/><stars r="36" count="260" seed="3"/></g>
- name: Tarantula Nebula
  size: 9e18
  fact: If this star nursery were as near as the Orion Nebula, it would cast shadows on Earth at night.
  lessonId: stellar-mass-and-lifetime
  svg: |
    <glow r="58" color="#A855F7"/><noise color="#A855F7" count="4" seed="23"><glow r="58"/><glow r="58"/>
    <glow r="58"/></noise><noise color="#FDBA74" count="6" seed="26"><glow r="40"/><glow r="40"/></noise>
    <glow r="14"/><stars r="40" count="30" seed="23"/>
- name: Sculptor Dwarf Galaxy
  size: 2.5e19
  fact: The stars of this faint companion of the Milky Way move too fast for their own gravity to hold them, a sign of dark matter.
  lessonId: galaxy-rotation-curves
  svg: |
    <glow r="58" color="#C7D2FE" opacity=".5" flatten=".7"/><g transform="scale(.4 .3)">
    <stars r="125" count="240" seed="5"/><stars r="60" count="140" seed="6" color="#FDE3B8"/></g>
- name: Messier 32
  size: 7e19
  fact: This compact galaxy orbits Andromeda. It may be the core of a larger one whose outer stars were pulled away.
  lessonId: weighing-sagittarius-a-star
  svg: |
    <glow r="60" color="#FBBF77" flatten=".76" rotate="20"/><glow r="44" color="#FFE9C4" flatten=".76" rotate="20"/>
    <glow r="16"/>
- name: Large Magellanic Cloud
  size: 3e20
  fact: From the southern hemisphere this neighbouring galaxy looks like a torn-off piece of the Milky Way.
  lessonId: cepheid-period-luminosity-relation
  svg: |
    <glow r="58" color="#6C8CF5"/><noise color="#6C8CF5" count="4" seed="31"><glow r="58"/><glow r="58"/>
    <glow r="58"/></noise><noise color="#FBCFE8" count="6" seed="34"><glow r="40"/><glow r="40"/></noise>
    <glow r="14"/><stars r="40" count="30" seed="31"/><glow r="36" flatten=".3" rotate="-25" color="#FFF1DB"/>
- name: The Milky Way
  size: 9.5e20
  fact: Our galaxy holds at least 100 billion stars. The Sun, about halfway out, takes some 230 million years to go round once.
  lessonId: weighing-sagittarius-a-star
  svg: |
    <g transform="rotate(0) scale(1 1)"><glow r="58" color="#6478E8" opacity=".7"/>
    <spiral color="#BFD7FF" count="1500" seed="1"/><glow r="30" color="#FFD9A0"/><glow r="14"/></g>
- name: Andromeda Galaxy
  size: 1.5e21
  fact: On a dark night you can see it unaided, by light that set out 2.5 million years ago.
  lessonId: light-years-and-lookback-time
  svg: |
    <g transform="rotate(-35) scale(1 0.36)"><glow r="58" color="#6478E8" opacity=".7"/>
    <spiral color="#D5CCFF" count="1500" seed="2"/><glow r="30" color="#FFD9A0"/><glow r="14"/></g>
- name: Malin 1
  size: 6e21
  fact: One of the largest known spiral galaxies is so faint that it went unnoticed until 1986.
  lessonId: galaxy-rotation-curves
  svg: |
    <g transform="rotate(20) scale(1 0.8)"><glow r="58" color="#6478E8" opacity=".7"/>
    <spiral color="#7DB7F0" count="1500" seed="3"/><glow r="30" color="#FFD9A0"/><glow r="14"/></g>
- name: Local Group
  size: 9.5e22
  fact: The Milky Way, Andromeda and dozens of smaller galaxies are bound together by gravity.
  lessonId: cepheid-period-luminosity-relation
  svg: |
    <radialGradient id="shell"><stop offset=".5" stop-color="#818CF8" stop-opacity="0"/>
    <stop offset=".92" stop-color="#818CF8" stop-opacity=".4"/>
    <stop offset="1" stop-color="#818CF8" stop-opacity="0"/></radialGradient><circle r="53" fill="url(#shell)"/>
    <g transform="scale(.6)"><stars r="76" count="60" color="#DDD6FE"/>
    <glow x="-18" y="11" r="6"/><glow x="18" y="-11" r="8" flatten=".5" rotate="-35"/></g>
- name: Coma Cluster
  size: 2e23
  fact: More than a thousand galaxies swarm here. In 1933 their speeds led Fritz Zwicky to argue that most of the mass is unseen.
  lessonId: gravitational-lensing
  svg: |
    <glow r="58" color="#7C6CF0" opacity=".7"/><stars count="110" seed="7" color="#FDE3B8"/>
    <stars r="24" count="60" seed="9" color="#FED7AA"/><glow x="-7" y="2" r="10" color="#FFE9C4"/>
    <glow x="8" y="-3" r="9" color="#FFE9C4"/>
- name: Virgo Supercluster
  size: 1.0e24
  fact: Our Local Group sits on the outskirts of this sprawl of at least a hundred groups and clusters of galaxies.
  lessonId: hubble-lemaitre-law
  svg: |
    <filaments count="36" seed="4" color="#60A5FA" flatten=".7" rotate="-20"/><glow r="18" color="#FFE9C4"/>
- name: Laniakea
  size: 4.9e24
  fact: About 100,000 galaxies, ours among them, belong to this region. Its Hawaiian name means immense heaven.
  lessonId: hubble-lemaitre-law
  svg: |
    <filaments count="70" seed="9" color="#F5A04A"/><glow r="20" color="#FFE9C4"/>
- name: Sloan Great Wall
  size: 1.3e25
  fact: This chain of superclusters was found in 2003 by mapping the redshifts of galaxies. Light takes over a billion years to run its length.
  lessonId: scale-factor-and-redshift
  svg: |
    <filaments count="80" seed="3" color="#F472B6" flatten=".28" rotate="-30"/>
- name: The cosmic web
  size: 7e25
  fact: Galaxies gather along filaments around nearly empty voids. At this scale, any patch of the universe looks much like any other.
  lessonId: radiation-matter-and-lambda-eras
  svg: |
    <filaments count="200" seed="6" color="#A78BFA"/>
- name: Observable universe
  size: 8.8e26
  fact: This is all that light has had time to reach us from in 13.8 billion years. Space stretched meanwhile, so it is now about 93 billion light-years across.
  lessonId: particle-and-cosmic-event-horizons
  svg: |
    <circle r="50" fill="#140F33"/><filaments r="47" count="600" color="#7C6CF0"/>
    <circle r="49" fill="none" stroke="#F97316" stroke-width="2.5"/><noise color="#38BDF8" count="20">
    <circle r="49" fill="none" stroke="#fff" stroke-width="2.5"/></noise>
