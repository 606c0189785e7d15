takeaway: Seeds do better away from their parent, and the shape of a fruit shows whether wind, water or an animal carries them.
keywords: [seed dispersal, dandelion, maple, coconut, burr, wind, berries, life cycle, parachute]
steps:
  worst-place:
    title: Why leave home?
    text: A big tree has done well where it stands. So the ground right beneath it should be a fine place for its seeds. Is it?
    reveal: "**It is often one of the worst.** The parent takes the light and water, and the pests that feed on its kind are already there."
    icon: deciduous-tree
  four-vehicles:
    text: So plants send their seeds away, which is called **dispersal**. The fruit is usually the vehicle, and its shape gives away how it travels.
    figure:
      alt: A dandelion fruit hangs under a parachute of hairs. A maple fruit has one wing. A burdock burr is covered in hooks. A coconut has a thick fibrous husk and floats.
      caption: Not to scale. The coconut is cut open to show its light, fibrous husk.
      drawing:
        height: 250
        svg: |
          <repeat n=15><path d="M80 40l{38*cosd(i*12+6)} {-28*sind(i*12+6)}" color=muted sw=1/></repeat>
          <path d="M80 40V72" color=muted sw=1.2/><ellipse cx=80 cy=79 rx=3.5 ry=10 fill=brown-mid/>
          <text x=80 y=108><b>Dandelion</b> drifts</text>
          <path d="M196 52Q240 20 292 30C302 52 270 80 240 72Q220 66 204 72Z" fill=#D9B678/><repeat n=6><path d="M208 54Q{232+i*10} {40-i*2} {232+i*11} {68-i*i*0.8}" color=#96703A sw=0.8/></repeat><path d="M196 52Q240 20 292 30" color=#96703A sw=2.5/><ellipse cx=198 cy=63 rx=14 ry=12 fill=#96703A/>
          <text x=240 y=108><b>Maple</b> spins</text>
          <repeat n=22><path d="M0 -16V-38q0 -5 4 -4q2 1 1 4" transform="translate(80 174) rotate({i*360/22})" color=brown sw=1.2/></repeat><circle cx=80 cy=174 r=21 fill=brown-mid/><repeat n=18><path d="M{80+cos(i*2.4)*sqrt(i)*4} {174+sin(i*2.4)*sqrt(i)*4}l{cos(i*2.4)*5} {sin(i*2.4)*5}" color=black opacity=0.35 sw=1/></repeat>
          <text x=80 y=236><b>Burdock</b> hooks on</text>
          <path d="M170 186q12 -7 23 0t23 0t23 0t23 0t23 0t23 0V220H170Z" fill=blue-mid opacity=0.6/>
          <path d="M198 174C196 130 276 126 282 174C276 220 196 216 198 174Z" fill=#C79A5B stroke=#7A8A3A sw=2.5/><path d="M200 160Q236 128 278 168M200 188Q236 218 278 180M262 166l18 7l-18 8" color=#8A6230 sw=0.8/>
          <circle cx=234 cy=174 r=23 fill=white stroke=#5A3A1E sw=4/><circle cx=234 cy=174 r=14 fill=#D9E6EA/>
          <text x=240 y=236><b>Coconut</b> floats</text>
  mystery-fruits:
    match: You find four fruits that you have never seen before. Match each to its likeliest way of travelling.
    answer:
      Paper-thin, with a wide clear rim: On the wind
      Large, corky and waterproof: Down a river
      Small, dry and covered in barbs: On an animal's fur
      Red and juicy, with hard pips: Through a bird's gut
    hint: Ask what each feature would be good for.
    why: A thin rim is a wing, cork floats and barbs cling. Sweet flesh is a fare paid to an animal, and the hard pips survive the trip through it.
  drift:
    text: Wings and parachutes do not push a seed along. They only make it **fall slowly**, which gives the wind more time to work. Drop each of these from 10 m, and change the breeze.
    figure:
      alt: A seed falls 10 m from a tree in a steady wind. A winged seed stays up for 10 seconds, a tufted one for 20 and a bare pip for about 2. Drift is up to the wind speed multiplied by that time.
      caption: A simple model with a steady wind. Heights are exaggerated.
      drawing:
        height: 164
        sliders:
          kind: { label: Seed, stages: [Bare pip, Winged, Tufted], value: 1 }
          wind: { label: Wind, min: 0, max: 5, step: 1, value: 2, unit: m/s }
        let: { times: [2, 10, 20], distance: "times[kind]*wind", landing: 56 + distance*2.4 }
        readouts: { In the air: '{times[kind]} s', Drifts: '{distance} m' }
        svg: |
          <rect x=4 y=130 w=312 h=7 rx=3 fill=green-mid/>
          <path d="M32 130V56" color=brown-mid sw=7/><g fill=green-mid><circle cx=32 cy=34 r=22/><circle cx=20 cy=54 r=16/><circle cx=44 cy=50 r=16/></g>
          <repeat n=5><path d="M{56+i*60} 137v5" color=muted sw=1/><text x={56+i*60} y=152 size=12 color=muted>{i*25} m</text></repeat>
          <repeat n=2><arrow if="wind > 0" from={170+i*20},{18+i*16} to={180+i*20+wind*16},{18+i*16} color=blue/></repeat>
          <path d="M56 50L{landing} 126" color=orange dashed/>
          <g transform="translate({landing} 126)">
            <path if="kind == 1" d="M0 -2Q6 -22 22 -24Q24 -8 2 2Z" fill=#D9B678/>
            <repeat n=7><path if="kind == 2" d="M0 0V-14l{14*cosd(i*25+15)} {-12*sind(i*25+15)}" color=muted sw=1/></repeat>
            <circle r=4 fill=brown/>
          </g>
  race:
    sort: Each seed falls from the same 10 m tree. Order them by how far they drift.
    figure: drift
    answer: ["Bare pip, wind 5 m/s", "Tufted, wind 1 m/s", "Winged, wind 4 m/s", "Tufted, wind 3 m/s"]
    ends: [Nearest, Farthest]
    hint: Try each one. Both the wind and the time in the air count.
    why: Distance is wind speed times time aloft, which gives 10, 20, 40 and 60 m. Even the strongest wind does little for a seed that is down in two seconds.
  rainforest-giant:
    estimate: A winged fruit drops from a 60 m tree in Borneo. It sinks 2 m each second, while the wind carries it sideways at 3 m each second. How far away does it land?
    answer: 90
    unit: m
    tolerance: 0.05
    hint: First find how long the fall lasts.
    why: The fall takes 60 ÷ 2 = 30 seconds, and 30 × 3 = 90 m. Height buys time, which is why wings are common on the fruits of tall trees.
  chilli:
    title: Choosing a carrier
    text: A wild chilli has two possible customers. Mice grind its seeds to bits with their teeth. Birds swallow them whole, and drop them far away, unharmed. The chemical that makes a chilli burn is felt by mammals, but hardly at all by birds.
    icon: hot-pepper
  mild-chilli:
    tap: Mice crush chilli seeds but dislike the burning taste. Birds spread the seeds and do not feel it. What would you expect for a wild chilli plant with no heat?
    answer: More of its seeds would be destroyed
    wrong:
      Birds would stop eating its fruit: Birds barely notice the heat, so they would not miss it.
      Its seeds would spread farther: The extra customers would be mice, which chew seeds up.
    hint: Whose behaviour would change?
    why: Without the heat, mice would eat the fruit too, and a chewed seed never grows. The burn helps to save the fruit for the useful carrier.
  full-circle:
    text: Most seeds land somewhere hopeless, or are eaten. But a plant may make thousands, and it needs only one to take its place. That one lies in the soil with its packed food, waiting for water, oxygen and warmth.
    figure:
      alt: The life of a flowering plant runs in a circle from seed to seedling, flower and fruit, and back to seed.
      cycle: |
        Seed @beans @brown: germination
        Seedling @seedling @green: growth
        Flower @blossom @yellow: pollination
        Fruit @pea-pod @teal: dispersal
