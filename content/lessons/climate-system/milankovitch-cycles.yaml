takeaway: Slow changes in Earth's tilt and orbit alter northern summer sunshine, which decides whether snow survives, and feedbacks amplify that into ice ages.
keywords: [ice age, Milankovitch, orbit, tilt, precession, glacial, ice core, cycles, ice sheet]
steps:
  recipe:
    title: How to grow an ice sheet
    icon: snowflake
    text: Twenty thousand years ago, the site of Montreal lay under some 2 km of ice. Such ice sheets have come and gone dozens of times. To start one, which would you order, colder winters or cooler summers?
    reveal: "**Cooler summers.** Northern Canada's winters are always cold enough for snow. What matters is whether any survives until autumn."
  build-up:
    estimate: Each winter leaves snow equal to 50 cm of ice, and each summer melts 40 cm. At that rate, how long does it take to build an ice sheet 2 km thick?
    answer: 20000
    unit: years
    tolerance: 0.05
    hint: Only the leftover counts.
    why: 2,000 m ÷ 0.1 m a year = 20,000 years. A small change in summer melting would turn that gain into a loss.
  tilt:
    text: Summers do change, because the other planets and the Moon tug on Earth. The **tilt** of its axis, now 23.4°, rocks between about 22.1° and 24.5° every 41,000 years. Milutin Milanković calculated the effect on summer sunshine at 65° north, where there is plenty of land for ice to grow on.
    figure:
      alt: Earth at northern midsummer. Sunshine at 65° north is about 457 W/m² with a tilt of 22.1°, and about 496 W/m² at 24.5°. The ice cap shrinks as the tilt grows.
      caption: The change of angle is exaggerated. Sunshine is a daily average above the atmosphere.
      drawing:
        height: 190
        sliders:
          tilt: { label: Tilt, min: 22.1, max: 24.5, step: 0.1, value: 23.4, unit: ° }
        let:
          sunsetAngle: acos(-tand(65)*tand(tilt))
          sunshine: 1318/pi*(sunsetAngle*sind(65)*sind(tilt)+cosd(65)*cosd(tilt)*sin(sunsetAngle))
        readouts: { Midsummer sun at 65° N: '{round(sunshine)} W/m²' }
        svg: |
          <defs><clipPath id=globe><circle cx=0 cy=0 r=68/></clipPath></defs>
          <rect x=0 y=0 w=320 h=190 rx=10 fill=#141c33/><circle cx=-14 cy=95 r=58 fill=#ffd84d/><repeat n=4><arrow from=60,{44+i*34} to=118,{44+i*34} stroke=#ffd84d/></repeat>
          <path d="M220 8V182" stroke=white sw=1 dashed opacity=0.5/>
          <g transform="translate(220 95) rotate({-23.4-(tilt-23.4)*7})"><path d="M0 -86V86" stroke=white sw=2.5/><circle cx=0 cy=0 r=68 fill=#3f83c0/>
            <g clip-path=url(#globe)><path d="M-60 -60H40L20 -28L-10 -14L-4 0L22 12L6 52L-12 14L-22 -6L-50 -24Z" fill=#6aa84f/><rect x=-68 y=-68 w=136 h={7+(24.5-tilt)*8} fill=white/><rect x=-68 y=60 w=136 h=8 fill=white/></g><path d="M-68 0H68" stroke=white sw=1 opacity=0.6/>
          </g><path d="M220 27a68 68 0 0 1 0 136Z" fill=black opacity=0.4/>
  swing:
    estimate: By how much does midsummer sunshine at 65° north differ between the smallest tilt and the largest?
    figure: tilt
    answer: 39
    unit: W/m²
    hint: Read both ends of the slider.
    why: It changes by about 39 W/m², or 8%. Tilt does not alter the total that the planet receives in a year. It only moves sunshine between latitudes and seasons.
  other-cycles:
    text: Two more cycles join in. The orbit's shape, or **eccentricity**, varies over about 100,000 years. And the axis wobbles like a top, so that the season in which Earth is nearest the Sun goes round the calendar in about 22,000 years. This is **precession**. At present we are nearest in January.
  best-for-ice:
    sort: Order these arrangements by how well they favour the growth of northern ice sheets.
    answer: ["Large tilt, nearest the Sun in June", "Middling tilt, circular orbit", "Small tilt, farthest from the Sun in June"]
    ends: [Ice melts, Ice grows]
    hint: Think only about the northern summer.
    why: A small tilt and a distant June Sun give the coolest summers. The opposite arrangement, about 11,000 years ago, helped to finish off the last ice sheets.
  amplifiers:
    text: In 1976 all three rhythms were found in sea-bed mud. But the orbit is only the pacemaker. Growing ice reflects more sunlight, and a colder ocean takes up carbon dioxide, spreading the cooling worldwide. Air trapped in Antarctic ice records this. Why recent cycles have lasted about 100,000 years is still debated.
    figure:
      alt: Carbon dioxide over 420,000 years makes a sawtooth, falling slowly to about 185 ppm in each ice age and rising quickly to about 280 ppm.
      caption: Simplified from ice cores, and ending before industry. It is now above 420 ppm.
      plot:
        height: 170
        x: { min: -420, max: 0, title: Thousand years ago, ticks: [[-400, "400"], [-300, "300"], [-200, "200"], [-100, "100"], [0, "0"]] }
        y: { min: 160, max: 320, step: 40, title: Carbon dioxide (ppm) }
        series:
          - { color: teal, points: [[-420, 275], [-405, 284], [-385, 250], [-355, 190], [-342, 200], [-333, 296], [-315, 260], [-295, 220], [-283, 234], [-265, 188], [-250, 200], [-242, 279], [-226, 210], [-212, 250], [-200, 242], [-182, 200], [-160, 190], [-139, 192], [-128, 286], [-115, 272], [-105, 238], [-82, 236], [-66, 200], [-52, 218], [-22, 186], [-18, 190], [-11, 264], [0, 280]] }
  lag:
    tap: At the end of some ice ages, Antarctica began to warm slightly before carbon dioxide rose. What does that show?
    answer: Carbon dioxide was not the first push on those occasions
    wrong:
      Carbon dioxide is unable to cause any warming: Being an effect does not stop it from also being a cause. That is what a feedback is.
      Today's rise in carbon dioxide must come from the oceans: The oceans are now gaining carbon, not losing it.
      The orbit had nothing to do with it: Something started the warming, and the orbit is the leading candidate.
    hint: Chickens come from eggs. Can they also lay them?
    why: The orbit began the change, the ocean released carbon dioxide, and that drove further warming. Without it, the roughly 6 °C swing in global temperature cannot be accounted for.
  thaw:
    timeline: Order the stages in the ending of the last ice age.
    answer:
      Ice sheets are at their largest: 22,000 years ago
      Stronger northern summers start to melt the edges of the ice: 19,000 years ago
      Carbon dioxide from the ocean spreads the warming: 16,000 years ago
      The last of Canada's great ice sheet goes: 7,000 years ago
    hint: First comes the trigger, then the amplifier, then the slowest response.
    why: The thaw took over ten thousand years and raised the sea by about 120 m.
  today:
    gap: Northern summer sunshine has been weakening for about 10,000 years. Acting alone, the orbit would have caused ___ over recent millennia.
    answer: slow cooling
    wrong: [slow warming, rapid warming, rapid cooling]
    hint: Consider both the direction and the pace of these cycles.
    why: The orbit works over many thousands of years, and has been pushing gently the other way. It cannot explain over 1 °C of warming in a century.
