takeaway: Name what you want and add por favor, adjust it with con or sin, and you can order in any Spanish-speaking café.
keywords: [Spanish, café, order, please, por favor, gracias, restaurant, coffee, the bill, menu]
steps:
  shortest-order:
    title: No verb required
    icon: hot-beverage
    text: In English you might say, "Could I possibly have a coffee, please?" How much of that do you need in a café in Madrid?
    reveal: Just **Un café, por favor**. Short orders are normal. What can seem rude is skipping the greeting, so start with *hola* or *buenos días*.
    audio:
      - { label: An order, alt: "O-lah. oon kah-FEH, por fah-BOR", say: "Hola. Un café, por favor.", language: es-ES }
  menu:
    text: Here is the menu. Use **un** or **una** for one of something, and a number for more. Join the items with **y**. If you want a full sentence, begin with **quisiera**, a polite "I would like".
    audio:
      - { label: A longer order, alt: kee-SYEH-rah oon teh ee OO-nah tos-TAH-dah, say: Quisiera un té y una tostada., language: es-ES }
    figure:
      alt: A café blackboard. Un café, a coffee, is 2 euros. Un té, a tea, is 2. Una tostada, toast, is 3. Una empanada, a pasty, is 4. Un bocadillo, a filled roll, is 5.
      drawing:
        height: 196
        let: { icons: [hot-beverage, teacup-without-handle, bread, dumpling, baguette-bread], names: [un café, un té, una tostada, una empanada, un bocadillo], prices: [2, 2, 3, 4, 5] }
        svg: |
          <rect x=24 y=6 w=272 h=184 rx=8 fill=#27403A stroke=brown-mid sw=7/>
          <repeat n=5><icon name={icons[i]} x=58 y={32+i*33} size=28/><text x=84 y={33+i*33} anchor=start size=16 color=white>{names[i]}</text><text x=276 y={33+i*33} anchor=end size=16 bold color=#FFE27A>{prices[i]} €</text></repeat>
  bill:
    estimate: You are the waiter. Listen to this order, and work out the bill from the menu.
    figure: menu
    audio:
      - { label: The customer, alt: "Quisiera dos cafés y tres tostadas, por favor.", say: "Quisiera dos cafés y tres tostadas, por favor.", language: es-ES }
    answer: 13
    unit: euros
    tolerance: 0
    hint: Listen for a number before each item.
    why: Two coffees are €4 and three toasts are €9. You would say *trece euros*.
  with-and-without:
    text: Two small words let you adjust anything. **Con** means "with", as in *chilli con carne*, and **sin** means "without". Make this coffee the way that you like it.
    audio:
      - { label: con leche, alt: oon kah-FEH kon LEH-cheh, say: un café con leche, language: es-ES }
      - { label: sin azúcar, alt: seen ah-THOO-kar, say: sin azúcar, language: es-ES }
    figure:
      alt: A glass of coffee. Adding milk changes the order from sin leche to con leche. Adding sugar lumps changes it from sin azúcar to con azúcar.
      drawing:
        height: 150
        sliders:
          milk: { label: Milk, stages: ["No", "Yes"], value: 1 }
          sugar: { label: Sugar, stages: ["No", "Yes"], value: 0 }
        let: { words: [sin, con], hues: [red, teal] }
        svg: |
          <ellipse cx=80 cy=130 rx=72 ry=11 fill=grey-mid/><path d="M120 58C154 52 152 102 114 100" color=grey-mid sw=6/>
          <path d="M62 32q-7 -7 0 -13t0 -13M82 32q-7 -7 0 -13t0 -13M102 32q-7 -7 0 -13t0 -13" color=line sw=2.5/>
          <path d="M{42-milk*4} {82-milk*30}H{118+milk*4}L113 114q-2 12 -14 12H61q-12 0 -14 -12Z" fill="{milk == 1 ? '#C99A66' : '#5A341C'}"/>
          <path d="M36 40L47 114q2 12 14 12H99q12 0 14 -12L124 40" color=grey sw=2.5/>
          <g if="sugar == 1" fill=white stroke=grey sw=1><rect x=18 y=115 w=15 h=15 rx=2/><rect x=25 y=100 w=15 h=15 rx=2/></g>
          <g size=20 bold anchor=start><text x=172 y=44>Un café</text><text x=172 y=74><tspan color={hues[milk]}>{words[milk]}</tspan> leche</text><text x=172 y=104>y <tspan color={hues[sugar]}>{words[sugar]}</tspan> azúcar</text></g>
  black-and-sweet:
    tap: Your friend likes her tea black and sweet. What do you order for her?
    figure: with-and-without
    answer: Un té sin leche y con azúcar
    wrong:
      Un té con leche y sin azúcar: That brings a milky tea with no sugar.
      Un té sin leche y sin azúcar: That is black, but it is not sweet.
    hint: Set the sliders to her taste. The same words work for tea.
    why: "*Sin leche* leaves out the milk, and *con azúcar* adds the sugar."
  no-cheese:
    gap: You cannot eat cheese (*queso*). Ask for "un bocadillo ___ queso, por favor".
    answer: sin
    accept: []
    hint: You need the opposite of *con*.
    why: "*Sin* works before any ingredient. *Sin gluten* and *sin carne* (without meat) follow the same pattern."
  leaving:
    text: When your order arrives, say **gracias**. You will hear **de nada**, meaning "it's nothing". In many places the waiter will not bring the bill until you ask, so catch their eye and say **La cuenta, por favor**.
    icon: receipt
    audio:
      - { label: Gracias, alt: GRAH-thyahss, say: Gracias., language: es-ES }
      - { label: De nada, alt: deh NAH-dah, say: De nada., language: es-ES }
      - { label: La cuenta, alt: "lah KWEN-tah, por fah-BOR", say: "La cuenta, por favor.", language: es-ES }
  whole-visit:
    timeline: Here is everything that you say during breakfast at a café in Seville. Put it in order.
    answer:
      Hola, buenos días.: 0 min
      Quisiera una tostada.: 2 min
      La cuenta, por favor.: 20 min
      Gracias, adiós.: 23 min
    hint: Work out what each line is for.
    why: You greet, order, ask for the bill and say goodbye. That is a whole visit in twelve words. The times are only an example.
