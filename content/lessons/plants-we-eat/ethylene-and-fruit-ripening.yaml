takeaway: Many fruits ripen in response to ethylene, a gas that they also give off, so trapping it speeds ripening and removing it slows ripening.
keywords: [ripening, avocado, banana, ethylene, paper bag, fruit bowl, gas, hormone, storage]
steps:
  paper-bag:
    title: The banana trick
    icon: avocado
    text: Shut a hard avocado in a paper bag with a ripe banana, and it softens days sooner. It works even if the two never touch. What passes between them?
    reveal: A gas called **ethylene**. It is a plant hormone, a chemical message, and one part in a million of air is enough.
  message:
    text: Ethylene does not soften anything itself. It tells the fruit to get to work, turning starch to sugar, loosening its cell walls and breaking down its green pigment. It also tells the fruit to make **more ethylene**, so a whiff becomes a flood.
    figure:
      alt: A banana turns from green to yellow to spotted over eight days, while its starch bar shrinks and its sugar bar grows.
      caption: Rough amounts in 100 g of banana.
      drawing:
        height: 190
        sliders:
          day: { label: Days after ethylene, min: 0, max: 8, step: 1, value: 0 }
        let:
          skins: ['#5fa03a', '#6fa83a', '#92b63a', '#bcc43a', '#e2cd3a', '#efcd36', '#efc832', '#e8bc30', '#dcaa2c']
          starches: [21, 20, 17, 12, 7, 4, 2, 1, 1]
          sugars: [1, 2, 5, 9, 13, 16, 17, 18, 18]
        svg: |
          <text x=62 y=140 anchor=end>Starch</text><text x=62 y=168 anchor=end>Sugar</text>
          <path d="M52 44Q150 92 244 34L256 12L268 18L262 44Q236 114 148 112Q76 108 48 54Z" fill={skins[day]}/><path d="M52 50Q158 128 254 40" fill=none stroke=black opacity=0.15/><path d="M48 46l2 8M257 13l10 5" stroke=#5a3d1e sw=5/>
          <repeat n=24><circle if="i < (day-5)*8" cx={160+(noise(i)-0.5)*150} cy={78+noise(i+30)*26-90*(noise(i)-0.5)^2} r={1.2+noise(i+9)*1.6} fill=#6b4423/></repeat>
          <rect x=70 y=131 w={starches[day]*9} h=18 rx=3 fill=grey-mid/><text x={76+starches[day]*9} y=140 anchor=start>{starches[day]} g</text>
          <rect x=70 y=159 w={sugars[day]*9} h=18 rx=3 fill=pink-mid/><text x={76+sugars[day]*9} y=168 anchor=start>{sugars[day]} g</text>
  race:
    sort: Four equally hard avocados are kept in these ways. Cold slows all of a fruit's chemistry. Order them by how soon they ripen.
    answer: [In a paper bag with a ripe banana, Alone in a paper bag, Alone on an airy shelf, Alone in the fridge]
    ends: [Soonest, Latest]
    hint: How much of the gas builds up around each one?
    why: The banana supplies plenty of ethylene. A bag traps the avocado's own, while moving air carries it off. Cold slows both making the gas and responding to it.
  two-kinds:
    text: Only some fruits work this way. Bananas, avocados, mangoes, pears and tomatoes have the self-feeding burst, and can ripen after picking. Grapes, strawberries, oranges and pineapples have no burst and hardly any starch to convert. Their sugar arrives from the plant, so picking ends the sweetening.
    figure:
      alt: Ethylene from a banana rises to a sharp peak as ripening starts, then falls. Ethylene from a strawberry stays low throughout.
      caption: A sketch.
      plot:
        height: 170
        x: { min: 0, max: 10, ticks: [[1, Unripe], [5, Ripening], [9, Ripe]] }
        y: { min: 0, max: 11, title: Ethylene given off, ticks: none }
        series:
          - { y: 0.9+8*exp(-((x-4)^2)/1.2)+2/(1+exp(8-2*x)), label: Banana, color: orange }
          - { y: 0.45, label: Strawberry, color: teal }
  sour-grapes:
    tap: You have bought sour grapes and hard pears. Both spend three days in a bag with a ripe banana. Which improve?
    answer: Only the pears
    wrong:
      Only the grapes: Grapes get their sugar from the vine. Once cut, they have no source of more.
      Both of the fruits: Ethylene is only a message. A picked grape has no starch to turn into sugar.
      Neither of the fruits: Pears respond strongly to ethylene, whichever fruit it comes from.
    hint: Which kind can finish ripening away from the plant?
    why: The pears soften and sweeten. The grapes merely get older, so taste grapes before you buy.
  bad-apple:
    estimate: Suppose that in a closed crate the number of ripening pears triples every day, as each sets off its neighbours. One is ripening today. In how many days will all 243 be?
    answer: 5
    unit: days
    tolerance: 0.05
    hint: Keep multiplying by three, and count the steps.
    why: The count runs 3, 9, 27, 81, 243. A signal that causes more of itself spreads very fast. Bruised fruit makes extra ethylene, so one bad apple really can spoil the barrel.
  shipping:
    icon: ship
    text: The fruit trade runs on this switch. Once the burst starts it cannot be stopped, so bananas cross the ocean green, cool and well ventilated. Near the shops, they spend a day in a sealed room with ethylene. Apples kept cold, with very little oxygen, can wait most of a year.
  banana-journey:
    timeline: Order a banana's journey from Ecuador to a shop in Europe.
    answer:
      Cut while hard and starchy: Day 0
      Kept at 13 °C with ethylene flushed away: Day 10
      Shut in a room with added ethylene: Day 22
      Most of its starch has become sugar: Day 27
    hint: The step that cannot be undone should come as late as possible.
    why: Hard green fruit survives the voyage. Giving the signal at the end makes a whole batch ripen together, on a chosen day. The days shown are examples.
  deaf-fruit:
    gap: Some stored pears are treated with a substance that blocks their ethylene sensors. Put next to a ripe banana, a freshly treated pear will ___.
    answer: stay firm
    wrong: [ripen at once, ripen as usual]
    hint: A message works only if it can be received.
    why: The gas is there, but the pear cannot detect it. This shows that the fruit ripens itself, and ethylene just gives the order.
