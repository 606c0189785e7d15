takeaway: A ramp spreads a lift over a longer distance, so a smaller push will do, and a wedge is a ramp that moves.
keywords: [ramp, slope, inclined plane, wedge, axe, zigzag road, wheelchair, work, joule]
steps:
  zigzag:
    title: The long way up
    text: A road in the Andes swings through dozens of hairpin bends to reach a pass that you can see from the bottom. Going straight up would be far shorter. What does all that extra road buy?
    reveal: "**A smaller push.** The height is the same, but each metre of road has less of it to climb."
    icon: mountain
  barrel:
    text: This barrel weighs 600 N, and must go up onto a platform 1 m high. On a **ramp**, the plank supports part of the weight and you supply only the push along the slope. Try longer planks.
    figure:
      alt: A 600 newton barrel is rolled up a ramp to a platform 1 metre high. A 2 metre ramp needs a push of 300 newtons and a 3 metre ramp needs 200.
      caption: Friction is ignored.
      drawing:
        height: 150
        sliders:
          span: { label: Ramp length, min: 1.5, max: 6, step: 0.5, value: 2, unit: m }
        let: { foot: 272 - 44*sqrt(span^2 - 1), tilt: deg(asin(1/span)), push: 600/span }
        readouts: { Your push: '{round(push)} N' }
        svg: |
          <rect x=4 y=122 w=312 h=8 rx=4 fill=grey-soft/>
          <rect x=272 y=78 w=44 h=44 fill=grey-mid/><text x=294 y=100 color=black bold>1 m</text>
          <path d="M{foot} 122L272 78V122Z" fill=brown-soft/><path d="M{foot} 122L272 79" color=brown-mid sw=4/>
          <g transform="translate({272-(272-foot)*0.25} 89) rotate({-tilt})">
            <circle cy=-21 r=19 fill=brown-mid stroke=grey sw=2.5/><path d="M-9 -36V-6M0 -39V-3M9 -36V-6" color=black opacity=0.3 sw=1/>
            <arrow from={-28-push*0.08},-21 to=-21,-21 color=orange sw=4/>
          </g>
          <text x={(foot+272)/2} y=141 bold color=brown>{span} m ramp</text>
  one-hand:
    gap: You can push with only 120 N. To roll this 600 N barrel up to the platform, you need a ramp at least ___ m long.
    figure: barrel
    answer: 5
    accept: [five]
    hint: Lengthen the ramp until the push is within your strength.
    why: A ramp five times as long as it is high needs a fifth of the force, and 600 ÷ 5 = 120 N.
  work:
    text: Multiply each push by its distance. You get 300 × 2, or 200 × 3, or 120 × 5. It is always 600, the same as lifting 600 N straight up by 1 m. Force times distance is called **work**, and it is measured in **joules** (J). A ramp saves force, but never work.
    formula: \text{push} \times \text{length} = \text{weight} \times \text{height}
    spoken: Push times length equals weight times height
  wheelchair:
    estimate: A wheelchair and its user weigh 960 N. A ramp 6 m long takes them up to a door 0.5 m above the street. Ignoring friction, what push is needed?
    answer: 80
    unit: N
    tolerance: 0.05
    hint: How many times longer is the ramp than the rise?
    why: The ramp is 12 times as long as it is high, so the push is 960 ÷ 12 = 80 N. Many building rules allow no steeper slope than about this.
  four-ramps:
    sort: The same trolley is pushed up four ramps. Order them by the force needed.
    answer: ["20 m long, 2 m high", "3 m long, 0.5 m high", "12 m long, 3 m high", "2 m long, 1 m high"]
    ends: [Least force, Most force]
    hint: Neither number decides it alone. Divide each length by its height.
    why: The lengths are 10, 6, 4 and 2 times the heights, so you push with a tenth, a sixth, a quarter and a half of the weight. Only steepness matters.
  wedge:
    title: Move the ramp instead
    text: Drive a ramp into something, and you have a **wedge**. It travels a long way down while the wood moves only a little way apart. So the wood is pushed apart much harder than the wedge is pushed in. Axes, knives and your front teeth all work this way.
    figure:
      alt: A steel wedge 20 centimetres long and 4 centimetres thick is driven down into a log. A small downward force gives large sideways forces that split the wood.
      drawing:
        height: 204
        svg: |
          <path d="M92 84L151 78L160 176L169 78L228 84L218 198H102Z" fill=#D9B678/>
          <path d="M92 84L102 198M228 84L218 198" color=#7A5230 sw=6/><path d="M112 84L121 197M132 82L141 197M208 84L199 197M188 82L179 197" color=#96703A sw=0.8/>
          <path d="M149 54H171L160 164Z" fill=grey-mid stroke=grey sw=1/><path d="M160 54H171L160 164Z" fill=black opacity=0.2/>
          <arrow from=160,24 to=160,50 color=orange sw=4/><text x=160 y=12 bold color=orange>Effort</text>
          <arrow from=150,124 to=50,124 color=blue sw=5/><arrow from=170,124 to=270,124 color=blue sw=5/>
          <text x=50 y=154 color=blue bold>About 5 ×<br/>the effort</text>
          <label x=258 y=44 to=168,62 w=110>20 cm long,<br/>4 cm thick</label>
  choose-wedge:
    tap: Each wedge is pressed into a log with the same force. Ignoring friction, which pushes the wood apart hardest?
    answer: 16 cm long, 2 cm thick
    wrong:
      30 cm long, 6 cm thick: It is the biggest, but its length is only 5 times its thickness.
      12 cm long, 4 cm thick: A stubby wedge opens the gap quickly, which is why it does so weakly.
    hint: Treat each one as a ramp, and find the gentlest slope.
    why: It moves 8 cm in for each centimetre that it opens the wood, so it multiplies the force about 8 times. The others manage 5 and 3.
  two-paths:
    tap: Two equal carts go to the same hilltop, one straight up and one by a zigzag three times as long. Ignoring friction, what is true of the zigzag?
    answer: A third of the force, and the same work
    wrong:
      A third of the force, and a third of the work: The push is smaller, but it must be kept up three times as far.
      The same force, and more work: A gentler slope does need a smaller push.
    hint: Work is force multiplied by distance.
    why: A third of the force over three times the distance comes to the same total. Only the weight and the height set the work.
