takeaway: Pollock's poured lines are a controlled record of movement, spread so evenly that the picture has no centre.
keywords: [Jackson Pollock, drip painting, action painting, Abstract Expressionism, all-over, splatter, my child could do that]
steps:
  floor:
    title: Drawing in the air
    icon: paintbrush
    text: In 1947 Jackson Pollock laid canvas on the floor of his barn, dipped a stick in runny house paint and moved it above the surface. The stick need never touch the canvas. What could he still control?
    reveal: The paint's thickness, the height, the path and above all the **speed**. The line is a record of a movement.
  speed:
    text: Paint runs off the stick at a fairly steady rate. Move slowly, and a lot lands in each centimetre. Move fast, and the same amount is stretched thin. A critic named such work **action painting**, since you can read the act from the mark.
    figure:
      alt: A looping line of poured black paint. As a slider speeds up the hand, the line and its blobs shrink, and drops scatter around it.
      drawing:
        height: 140
        sliders:
          speed: { label: Speed of hand, min: 1, max: 10, step: 1, value: 2 }
        svg: |
          <rect x=0 y=0 w=320 h=140 fill=#e6dabe/>
          <curve x="30+260*t+34*sin(t*15)" y="70+40*cos(t*15)*sin(1+t*1.6)" stroke=#1c1a1a sw={13/speed}/>
          <repeat n=22><circle cx={30+260*noise(i)+34*sin(noise(i)*15)} cy={70+40*cos(noise(i)*15)*sin(1+noise(i)*1.6)} r={(6+noise(i+30)*5)/speed} fill=#1c1a1a/><circle if="i < speed*2-4" cx={20+noise(i+3)*280} cy={14+noise(i+60)*112} r={0.7+noise(i)} fill=#1c1a1a/></repeat>
  read-marks:
    sort: Try the slider. Then order these poured marks by the speed of the hand that made them.
    figure: speed
    answer: [A round puddle, "A fat, lumpy band", A cord as thick as string, A hair-thin line with flung specks]
    ends: [Slowest, Fastest]
    hint: The same flow of paint is spread over more or less distance.
    why: A puddle is a pause, and a thread is a whip of the arm. Following one line, you can replay the gesture.
  all-over:
    text: He worked from all four sides, layer on layer. The result has no focal point, and no division into object and background. This is **all-over composition**. Janet Sobel, a self-taught painter born in Ukraine, had made dripped all-over pictures earlier, and Pollock had seen her work.
    figure:
      alt: Two pictures, each divided into quarters. On the left is a boat on an empty sea, in one quarter only. On the right a web of black, white and ochre lines covers all four quarters alike.
      caption: Original sketches.
      drawing:
        height: 156
        let: { paints: ['#1c1a1a', '#f8f4e8', '#b9822c', '#1c1a1a', '#5f8488'] }
        svg: |
          <defs><clipPath id=canvas><rect x=164 y=2 w=152 h=152/></clipPath></defs>
          <rect x=4 y=2 w=152 h=152 fill=#cfe2ea/><rect x=4 y=104 w=152 h=50 fill=#5d8fa8/><path d="M98 126H138L130 136H106ZM118 122V84L138 122Z" fill=#b5372a/>
          <rect x=164 y=2 w=152 h=152 fill=#d6c7a4/>
          <g clip-path="url(#canvas)"><repeat n=64><g transform="translate({170+(i*3%8)*20} {8+((floor(i/8)+i*5)%8)*20}) rotate({noise(i)*360})"><path d="M-40 0C30 {-70*noise(i+4)} 30 40 0 14S10 -30 52 {noise(i+8)*40}" fill=none stroke={paints[i%5]} sw={0.5+noise(i+20)^3*3.5}/><circle cx=9 cy=12 r={1+noise(i+2)*2.4} fill={paints[i%5]}/></g></repeat></g>
          <path d="M80 2V154M4 78H156M240 2V154M164 78H316" stroke=#e0402c dashed sw=1.5/>
  crop-test:
    tap: Which test would best show that a painting has an all-over composition?
    answer: Any quarter looks much like any other
    wrong:
      It contains nothing that you can name: A single red square on white is abstract, but has a strong focus.
      It was made without using a brush: That is a matter of technique. A brush can cover a surface evenly too.
    hint: The term describes how interest is spread.
    why: With no part more important than another, the eye keeps travelling. At over 5 m wide, the largest Pollocks fill your view like weather.
  layers:
    timeline: In one poured painting, white threads run over ochre, ochre crosses black, and silver has bled into the white while both were wet. Order the sessions.
    answer:
      Black: Day 1
      Ochre: Day 4
      White and silver: Day 9
    hint: Later paint lies on top, and colours blend only when both are wet.
    why: Crisp crossings show that a layer had dried. Pollock often stopped, studied a canvas for days and came back to it. The days here are examples.
  child:
    title: Could a child do it?
    text: Psychologists have tested this. In a 2011 study, people saw pairs of similar-looking pictures, one by a recognised abstract painter and one by a child or an animal. They judged the painter's to be better about two times in three, and often said that it looked more intentional.
  above-chance:
    estimate: Viewers judge 30 pairs of pictures and choose the professional's two times in three. How many more is that than guessing would give?
    answer: 5
    unit: pairs
    tolerance: 0
    hint: Guessing gets half of them right.
    why: They get 20, against 15 by chance. So there is a visible difference, though a less obvious one than admirers might like.
  fame:
    text: Pollock belonged to the **Abstract Expressionists**, who made New York a centre of art after 1945. His fame also owed much to dramatic photographs of him working, to powerful critics and to the painter Lee Krasner, his wife. In the Cold War, such art was toured abroad as proof of American freedom.
  sobel:
    gap: Janet Sobel dripped all-over pictures before Pollock, yet was nearly forgotten. This shows that fame in art does not depend only on ___.
    answer: being first
    wrong: [publicity, critics, connections]
    hint: Which advantage did she have?
    why: Scale and ambition mattered, and so did who was taken seriously. The leading critic of the day described her as a housewife.
