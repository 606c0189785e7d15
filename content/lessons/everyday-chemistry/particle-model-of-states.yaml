takeaway: Ice, water and steam are the same particles, and heating changes only how they move and how closely they hold together.
keywords: [solid, liquid, gas, particles, melting, boiling, ice, steam, condensation, states of matter]
steps:
  spoonful:
    title: How much steam is in a spoon?
    text: Boil away one teaspoon of water and catch all the steam, keeping it hot. Would it fill a cup, a bottle or a bucket?
    reveal: "**A bucket**, about 8 litres. Nothing was added, yet it takes up 1,700 times as much room."
    icon: spoon
  three-states:
    text: Water is made of **particles** far too small to see. They cling to each other, and they never stop moving. Heat makes them move harder. In a solid they only shake on the spot. In a liquid they slide past each other. In a gas they break free.
    figure:
      alt: Twenty particles in a container. In ice they hold a regular pattern. In water they lie jumbled and touching at the bottom. In steam they fly far apart through the whole container.
      caption: A sketch. Real steam is far more spread out.
      drawing:
        height: 190
        sliders:
          s: { label: Add heat, stages: [Ice, Water, Steam], value: 0 }
        let:
          names: [Solid, Liquid, Gas]
          icons: [ice, droplet, dashing-away]
          motions: [shake on the spot, slide past each other, fly freely]
        readouts: { Particles: '{motions[s]}' }
        svg: |
          <rect x=106 y=8 w=206 h=174 rx=10 fill=surface stroke=muted/>
          <icon name={icons[s]} x=52 y=80 size=64/>
          <text x=52 y=132 bold size=16>{names[s]}</text>
          <repeat n=20>
            <g if="s == 0" transform="translate({167 + i%5*21} {171 - floor(i/5)*21})">
              <circle cx=0 cy=0 r=11 fill=blue-soft/><circle cx=0 cy=0 r=9 fill=blue-mid stroke=blue sw=1/>
            </g>
            <circle if="s == 1" cx="{i < 10 ? 118 + i*19.6 + noise(i)*3 : 127 + (i - 10)*19.2 + noise(i)*2}" cy="{i < 10 ? 172 - noise(i + 40)*4 : 154 - noise(i + 7)*7}" r=9 fill=blue-mid stroke=blue sw=1/>
            <g if="s == 2" transform="translate({122 + i%5*39 + noise(i)*18} {24 + floor(i/5)*40 + noise(i + 30)*22}) rotate({noise(i + 60)*360})">
              <path d="M11 -3 h6 M11 3 h6" color=muted sw=1.2/><circle cx=0 cy=0 r=9 fill=blue-mid stroke=blue sw=1/>
            </g>
          </repeat>
  what-grows:
    tap: Compare liquid water with steam. Why does the steam take up so much more room?
    figure: { from: three-states, alt: "Particles in a container. A slider adds heat, turning ice into water and then into steam.", values: { s: 1 } }
    answer: The gaps are wider
    wrong:
      Each particle has swollen: Compare one particle at each stage. It keeps exactly the same size.
      There are more particles: Count them. Heating creates no new ones.
      Air has got inside the particles: Pure steam holds no air. Between its particles there is nothing at all.
    hint: Move the slider and check the size, the number and the spacing.
    why: The same particles are spread through far more space. A gas is mostly emptiness.
  syringes:
    title: Feel the gaps
    text: Block the tip of a syringe full of air and push. The plunger sinks, because gas particles have room to crowd together. Fill it with water and the plunger will not budge. Those particles are **already touching**.
    figure:
      alt: Two blocked syringes are pushed equally hard. The one with widely spaced air particles is squeezed halfway. The one packed with water particles has not moved.
      drawing:
        height: 172
        svg: |
          <repeat n=2>
            <g transform="translate(0 {i*84})">
              <path d="M176 28 H36 L26 45 H14 V55 H26 L36 72 H176" fill=surface stroke=muted/>
              <path d="M176 28 v-8 M176 72 v8" color=muted sw=3/>
              <rect x=6 y=41 w=12 h=18 rx=3 fill=red-mid/>
              <g transform="translate({i*52} 0)" fill=grey-mid><rect x=104 y=45 w=100 h=10/><rect x=98 y=30 w=9 h=40 rx=2 fill=grey/><rect x=202 y=32 w=7 h=36 rx=3/><arrow from=256,50 to=215,50 color=orange sw=4/></g>
            </g>
          </repeat>
          <repeat n=6><circle cx={42 + i%3*21 + noise(i)*7} cy={37 + floor(i/3)*19 + noise(i + 9)*8} r=4.8 fill=purple-mid/></repeat>
          <repeat n=44><circle cx={40 + i%11*10 + floor(i/11)%2*4 + noise(i)} cy={118.5 + floor(i/11)*9.7 + noise(i + 50)*2} r=4.8 fill=blue-mid/></repeat>
          <g fill=blue-mid><circle cx=33 cy=129 r=4.8/><circle cx=31 cy=138 r=4.8/><circle cx=23 cy=134 r=4.3/></g>
          <text x=36 y=14 anchor=start bold color=purple>Air squashes</text><text x=36 y=98 anchor=start bold color=blue>Water does not</text>
  explain-it:
    match: Match each observation to what the particles are doing.
    answer:
      A coin keeps its shape: Holding fixed positions
      Oil pours but will not squash: Touching, but sliding
      A gas leak spreads through a house: Flying far apart
      Chocolate softens in your hand: Starting to shake out of position
    hint: Decide whether each is a solid, a liquid, a gas or something changing state.
    why: Fixed particles give a fixed shape. Sliding ones can flow, and free ones spread everywhere. Melting is the moment when shaking starts to beat the grip.
  grip:
    text: Each substance melts and boils at its own temperatures, because some particles cling harder than others. Oxygen's barely cling at all, so they fly free even in Antarctica. Iron's need a furnace before they will slide.
    figure:
      alt: Melting and boiling points in degrees Celsius. Oxygen, minus 219 and minus 183. Water, 0 and 100. Tin, 232 and about 2,600. Iron, 1,538 and about 2,860.
      table: |
        _ | Melts (°C) | Boils (°C)
        Oxygen | −219 | −183
        Water | 0 | 100
        Tin | 232 | 2,600
        Iron | 1,538 | 2,860
  pizza-oven:
    sort: Iron, tin and water are heated to 400 °C in a pizza oven. Order them by how freely their particles now move.
    figure: grip
    answer: [Iron, Tin, Water]
    ends: [Least free, Most free]
    hint: For each one, check whether the oven has passed its melting point, its boiling point or neither.
    why: At 400 °C iron is still solid. Tin has melted but is far from boiling, and the water has long since become a gas.
  cooling:
    icon: cloud
    text: Cooling runs the story backwards. Slowed gas particles stick when they meet, and **condense** into liquid. Water as a gas is invisible, and there is some in the air around you now. The white cloud above a kettle is what has already condensed into droplets.
  cold-can:
    tap: A sealed can of cold drink grows wet on a warm day in Lagos. Where does the water come from?
    answer: Particles in the air slow down and stick together
    wrong:
      The drink seeps out through the metal: The can stays just as full, and a cold spoon mists up too.
      The cold itself turns into water: Cold is not a substance. It only means that particles are moving less.
    hint: Think about what is touching the outside of the can, and what cooling does to it.
    why: Warm, humid air carries plenty of water as an invisible gas. The can chills those particles until they cling together as drops.
  melted-mass:
    gap: A sealed bag holds 50 g of ice. After the ice melts, the water in the bag weighs ___.
    answer: exactly 50 g
    wrong: [less than 50 g, more than 50 g]
    hint: Has any particle entered or left the bag?
    why: Melting rearranges the particles. Every one of them is still there, and each weighs what it did before.
