title: Live sky
order: 2
kind: sky
group: Space
blurb: Point your phone at the stars
about: >-
  Hold your phone up and the map shows what lies in that direction, by day or night and even below the
  horizon. Tap anything to learn its name, or search and follow the arrow. If the compass is a little
  off, drag sideways to line it up. The Sun and Moon are drawn larger than life. Your location stays on
  this device.
credit: Stars from ESA's Hipparcos catalogue by way of d3-celestial (Olaf Frohn, BSD licence). Cities from GeoNames (CC BY 4.0).
needsSensors: true
lessons: [finding-the-celestial-poles, seasonal-constellations, moon-phases, star-colour-and-wiens-law]
cover:
  background: ['#060A1F', '#24357F']
  svg: |
    <noise r="160" color="#A5B4FC" count="7" opacity=".7"><glow x="85" y="100" r="200" flatten=".3" rotate="-62"/>
    </noise><stars x="160" y="120" r="200" count="480"/>
    <path d="M160 34L128 52 146 116 137 168 192 158 165 105 178 62ZM146 116L165 105" fill="none" stroke="#7DD3FC" stroke-width=".9" opacity=".7"/>
    <glow x="128" y="52" r="15" color="#FDBA74"/><circle cx="128" cy="52" r="3.75" fill="#FDBA74"/>
    <glow x="178" y="62" r="10" color="#BFDBFE"/><circle cx="178" cy="62" r="2.5" fill="#BFDBFE"/>
    <glow x="160" y="34" r="6" color="#fff"/><circle cx="160" cy="34" r="1.5" fill="#fff"/>
    <glow x="146" y="116" r="9" color="#BFDBFE"/><circle cx="146" cy="116" r="2.25" fill="#BFDBFE"/>
    <glow x="156" y="111" r="9" color="#BFDBFE"/><circle cx="156" cy="111" r="2.25" fill="#BFDBFE"/>
    <glow x="165" y="105" r="8" color="#BFDBFE"/><circle cx="165" cy="105" r="2" fill="#BFDBFE"/>
    <glow x="137" y="168" r="9" color="#BFDBFE"/><circle cx="137" cy="168" r="2.25" fill="#BFDBFE"/>
    <glow x="192" y="158" r="14" color="#BFDBFE"/><circle cx="192" cy="158" r="3.5" fill="#BFDBFE"/>
    <glow x="256" y="76" r="44" color="#FEF3C7" opacity=".4"/>
    <path d="M258 58A18 18 0 1 1 240 84A17 17 0 0 0 258 58Z" fill="#FEF3C7"/>
    <glow x="250" y="225" r="170" flatten=".4" color="#FB923C" opacity=".7"/>
    <path d="M0 206Q60 186 130 208T320 200V240H0Z" fill="#070A14"/>
