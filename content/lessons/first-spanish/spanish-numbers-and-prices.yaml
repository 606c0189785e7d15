takeaway: Most Spanish numbers below a hundred are a ten plus a unit, so a few words let you ask for and understand a price.
keywords: [Spanish, numbers, counting, prices, how much, cuánto cuesta, shopping, market, uno dos tres]
steps:
  one-to-ten:
    title: You half know these
    text: Spanish numbers come from Latin, which also gave English many words. A **duo** has *dos*, a **trio** *tres* and a **quartet** *cuatro*. An **octave** has *ocho* notes, and a **decade** *diez* years. Listen, and count along aloud.
    audio:
      - { label: 1 to 5, alt: "OO-no, doss, tress, KWAH-tro, SEEN-ko", say: "uno, dos, tres, cuatro, cinco", language: es-MX }
      - { label: 6 to 10, alt: "sayss, SYEH-teh, O-cho, NWEH-beh, dyess", say: "seis, siete, ocho, nueve, diez", language: es-MX }
    figure:
      alt: Piles of one to ten coins, labelled uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve and diez.
      drawing:
        height: 188
        let: { names: [uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez] }
        svg: |
          <repeat n=10><g transform="translate({36+i%5*62} {52+floor(i/5)*104})"><repeat n={i+1} as=j><rect x={-17+noise(i*10+j)*3} y={-j*6} w=32 h=6 rx=2.5 fill=yellow-mid stroke=#A87A10 sw=0.8/></repeat><text x=0 y={-i*6-11} color=muted>{i+1}</text><text x=0 y=20 bold size=15>{names[i]}</text></g></repeat>
  sum:
    gap: "*Más* means \"plus\". So *tres más cuatro* makes ___."
    answer: siete
    wrong: [seis, ocho, nueve]
    hint: Think of a trio and a quartet, then count up from *uno*.
    why: Three and four make seven. *Siete* is related to September, once the seventh month of the Roman year.
  builder:
    text: Twenty is **veinte** and thirty is **treinta**. The later tens echo the small numbers, and end in **-enta**. To add a unit, join it on with **y**, meaning "and". In the twenties, the parts are squeezed into one word. Build a few, and say them.
    audio:
      - { label: 20 to 50, alt: "BAYN-teh, TRAYN-tah, kwah-REN-tah, seen-KWEN-tah", say: "veinte, treinta, cuarenta, cincuenta", language: es-MX }
      - { label: 60 to 90, alt: "seh-SEN-tah, seh-TEN-tah, o-CHEN-tah, no-BEN-tah", say: "sesenta, setenta, ochenta, noventa", language: es-MX }
    figure:
      alt: Notes of ten and single coins, with their total in Spanish. The tens from 20 to 90 are veinte, treinta, cuarenta, cincuenta, sesenta, setenta, ochenta and noventa. 42 is cuarenta y dos.
      drawing:
        height: 156
        sliders:
          tens: { label: Tens, min: 2, max: 9, step: 1, value: 4 }
          units: { label: Units, min: 0, max: 9, step: 1, value: 2 }
        let:
          tenNames: [_, _, veinte, treinta, cuarenta, cincuenta, sesenta, setenta, ochenta, noventa]
          unitNames: [_, uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve]
          joined: [_, uno, dós, trés, cuatro, cinco, séis, siete, ocho, nueve]
        readouts: { Number: '{tens*10 + units}' }
        svg: |
          <repeat n={tens}><rect x={12+i%3*62} y={6+floor(i/3)*35} w=57 h=30 rx=3 fill=teal-mid/><text x={40+i%3*62} y={21+floor(i/3)*35} bold color=black>10</text></repeat>
          <repeat n=9><g if="i < units"><circle cx={228+i%3*33} cy={21+floor(i/3)*35} r=14 fill=orange-mid/><text x={228+i%3*33} y={21+floor(i/3)*35} bold color=black>1</text></g></repeat>
          <g size=24 bold><text if="units == 0" x=160 y=134 color=teal>{tenNames[tens]}</text><text if="units > 0 and tens > 2" x=160 y=134><tspan color=teal>{tenNames[tens]}</tspan> y <tspan color=orange>{unitNames[units]}</tspan></text><text if="units > 0 and tens == 2" x=160 y=134><tspan color=teal>veinti</tspan><tspan color=orange>{joined[units]}</tspan></text></g>
  cheapest:
    sort: Four stalls quote you these prices for the same hat. Put them in order.
    figure: builder
    answer: [veintinueve, cincuenta y ocho, sesenta y siete, setenta y seis]
    ends: [Cheapest, Dearest]
    hint: The first part of each number matters most. Two of the tens differ by a single letter.
    why: They are 29, 58, 67 and 76. *Sesenta* has the second s of *seis*, while *setenta* has the t of *siete*.
  asking:
    text: To ask a price, point and say **¿Cuánto cuesta?**, meaning "How much does it cost?" If the answer comes too fast, try **Más despacio, por favor**, which is "More slowly, please."
    icon: label
    audio:
      - { label: "¿Cuánto cuesta?", alt: KWAN-to KWES-tah, say: "¿Cuánto cuesta?", language: es-MX }
      - { label: Más despacio, alt: "mahss des-PAH-syo, por fah-BOR", say: "Más despacio, por favor.", language: es-MX }
  haggle:
    timeline: You ask a price, and miss the answer the first time. Put the exchange in order.
    answer:
      "¿Cuánto cuesta?": 0 s
      Cuesta noventa y cinco pesos.: 2 s
      Más despacio, por favor.: 4 s
      Noventa… y… cinco.: 6 s
    hint: Find the question, and then the request to slow down.
    why: You ask, the seller rattles off the price, you ask for it more slowly, and you get 95 in three clear pieces. The times are only an example.
  change:
    estimate: At a market in Oaxaca, you ask the price of a pineapple. Listen to the answer. You pay with a 50-peso note. How much change should you get?
    audio:
      - { label: The seller, alt: Cuesta treinta y ocho pesos., say: Cuesta treinta y ocho pesos., language: es-MX }
    answer: 12
    unit: pesos
    tolerance: 0
    hint: Catch the word before the "ee" sound of *y*, and then the word after it.
    why: "*Treinta y ocho* is thirty and eight, and 50 − 38 = 12."
  teens:
    title: Five to learn by heart
    text: Eleven to fifteen have their own names, which all end in **-ce**. They are *once, doce, trece, catorce, quince*. Then the adding begins, so sixteen is *dieciséis*, "ten and six" run together. A hundred is **cien**, as in "century".
    audio:
      - { label: 11 to 15, alt: "ON-seh, DO-seh, TREH-seh, kah-TOR-seh, KEEN-seh", say: "once, doce, trece, catorce, quince", language: es-MX }
      - { label: 16 and 100, alt: "dyeh-see-SAYSS, syen", say: "dieciséis, cien", language: es-MX }
  lookalikes:
    match: These Spanish numbers are easy to mix up. Match each to its value.
    answer: { trece: "13", treinta: "30", veintitrés: "23", dieciocho: "18", ochenta: "80" }
    hint: Look for a teen's ending, a ten's ending, or two numbers squeezed together.
    why: The ending -ce marks 11 to 15, and -nta marks the tens. *Dieciocho* is ten and eight, and *veintitrés* is twenty and three.
