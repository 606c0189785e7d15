takeaway: The malaria parasite must pass through liver, blood and mosquito in turn, and its slow development in the mosquito is a weak link.
keywords: [malaria, mosquito, Plasmodium, parasite, life cycle, fever, bed net, vector, red blood cell]
steps:
  clockwork:
    title: A fever that keeps time
    icon: mosquito
    text: Physicians in ancient China, India and Greece all described a fever that strikes, lifts, and returns two days later, as if by appointment. What inside a patient could be counting the hours?
    reveal: A single-celled parasite, *Plasmodium*. Billions of them **burst out of red blood cells together**, every 48 hours.
  two-hosts:
    text: A mosquito's bite delivers a few dozen parasites. They multiply silently in the liver for about a week, then pour into the blood. There they invade red cells, multiply and burst out, over and over. A few become sexual forms, which can mate only inside another mosquito.
    figure:
      alt: A loop runs from a mosquito to the liver, then to red blood cells, where a smaller loop repeats every 48 hours, then to crescent-shaped sexual forms and back to the mosquito.
      drawing:
        height: 250
        svg: |
          <rect x=4 y=88 w=312 h=158 rx=14 fill=surface/>
          <icon name=mosquito x=160 y=30 size=52/><text x=160 y=70 bold>Mate and mature</text>
          <arrow d="M200 32Q264 36 266 98" color=muted/><arrow d="M54 104Q56 36 120 32" color=muted/><text x=276 y=44>Bite</text><text x=44 y=44>Bite</text>
          <path d="M230 122Q232 102 262 106L304 112Q300 130 276 136Q258 150 236 156Q228 140 230 122Z" fill=brown-mid/><path d="M272 108q-4 14 0 28" fill=none stroke=black opacity=0.25/><text x=286 y=154 bold>Liver</text>
          <arrow d="M262 166Q256 192 224 194" color=muted/><arrow d="M98 194Q62 192 56 168" color=muted/>
          <circle cx=196 cy=190 r=20 fill=red-mid/><circle cx=198 cy=190 r=7 fill=none stroke="#45206E" sw=2.5/><circle cx=203 cy=185 r=3 fill="#45206E"/>
          <circle cx=126 cy=190 r=20 fill=none stroke=red-mid sw=3 stroke-dasharray="14 9"/><repeat n=12><circle cx={126+4.4*sqrt(i+0.5)*cos(i*2.4)} cy={190+4.4*sqrt(i+0.5)*sin(i*2.4)} r=2.6 fill=purple/></repeat>
          <arrow d="M184 168Q161 150 138 168" color=red/><arrow d="M140 210Q161 224 182 210" color=red/><text x=161 y=144 color=red bold>48 hours</text><text x=161 y=234 bold>Red blood cells</text>
          <path d="M30 116q8 18 26 12M56 114q18 0 22 18" fill=none stroke=purple-mid sw=9/><text x=56 y=152 bold>Sexual forms</text>
  traveller:
    timeline: A traveller is bitten by a mosquito that carries malaria. Order what follows.
    answer:
      She feels well while parasites multiply in her liver: Day 4
      Bursting red cells bring her first fever: Day 12
      A second mosquito drinks sexual forms from her blood: Day 24
      The second mosquito infects someone else: Day 36
    hint: Follow the parasite from organ to organ, and then to its other host.
    why: The liver stage causes no symptoms, so fever can begin well after a trip. The second mosquito is not infectious until the parasite has matured inside it. The days are only an example.
  blood-growth:
    estimate: Suppose that 100,000 malaria parasites leave the liver and multiply tenfold every 48 hours. How many days do they take to reach a billion?
    answer: 8
    unit: days
    tolerance: 0
    hint: Count the factors of ten, then turn cycles into days.
    why: From 10⁵ to 10⁹ is four cycles of two days each. A short delay in treatment can mean ten times as many parasites.
  race:
    text: In the mosquito, the parasite needs about 12 days to mature and reach the saliva. Most wild mosquitoes do not live that long. So malaria is spread only by the elderly few, and a small change in daily survival has a huge effect on their number.
    figure:
      alt: The share of mosquitoes still alive falls over 20 days after an infected meal. Only those alive after day 12 can transmit. A slider sets their daily survival.
      plot:
        sliders:
          survival: { label: Daily survival, min: 70, max: 95, step: 5, value: 90, unit: '%' }
        readouts: { Alive on day 12: '{fixed(100*(survival/100)^12, 0)}%' }
        x: { min: 0, max: 20, step: 4, title: Days since the infected meal }
        y: { min: 0, max: 100, step: 25, unit: '%', title: Still alive }
        series:
          - { y: 100*(survival/100)^x, to: 12, color: teal }
          - { y: 100*(survival/100)^x, from: 12, color: red, fill: true }
        guides: [{ x: 12, label: Infectious, color: red }]
  nets:
    gap: Treated bed nets cut mosquitoes' daily survival from 90% to 80%. The number that live the 12 days needed to pass on malaria falls to about ___ of what it was.
    figure: race
    answer: a quarter
    wrong: [nine tenths, two thirds, a hundredth]
    hint: Compare the read-out at the two settings.
    why: 0.9¹² is 28%, and 0.8¹² is 7%. The risk is run every day, so it compounds. Treated nets protect even the neighbours who sleep without one.
  highlands:
    tap: In cool highlands, the malaria parasite takes over 25 days to mature in a mosquito instead of 12. Mosquitoes live about as long as elsewhere. What follows?
    answer: Few bites carry the disease
    wrong:
      Each patient's fevers come further apart: Inside a person, the parasite is at body temperature wherever they live.
      Each mosquito stays infectious for longer: It becomes infectious later, so it has less of its life left.
    hint: Compare the parasite's timetable with the mosquito's lifespan.
    why: Almost every mosquito dies before its parasites are ready. That is a main reason why the highest parts of Ethiopia and Kenya have little malaria.
  break-the-loop:
    match: Match each measure against malaria to what it achieves.
    answer:
      A vaccine against the forms injected by a bite: Stops the liver being infected
      A drug that kills parasites in red cells: Ends a patient's fevers
      Draining pools where larvae grow: Leaves fewer carriers flying
    hint: Place each measure on the parasite's route.
    why: A cycle can be attacked at any point. No single measure is perfect, so they are used together.
