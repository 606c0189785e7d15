takeaway: BCE years count backwards and CE years count forwards, so subtract two dates on the same side and add two on opposite sides.
keywords: [BCE, CE, BC, AD, century, calendar, dates, years ago, Cleopatra]
steps:
  cleopatra:
    title: Ancient, even to the ancients
    text: "Cleopatra was a queen of ancient Egypt. Which was closer to her lifetime: the building of the Great Pyramid, or the first Moon landing?"
    reveal: The **Moon landing**, by about 500 years. The pyramid was older to her than she is to us.
    icon: crown
  two-directions:
    text: Our calendar counts outwards from one point. Years after it are **CE**, Common Era, also written AD. Years before it are **BCE**, Before the Common Era, also written BC. They run like a countdown, so the bigger a BCE number is, the longer ago it was.
    figure:
      alt: A time line drawn to scale. About 2,500 years separate the Great Pyramid, 2560 BCE, from Cleopatra's death in 30 BCE. About 2,000 more lead to the Moon landing in 1969 CE.
      drawing:
        height: 206
        let:
          ticks: [3000, 2000, 1000, 1, 1000, 2000]
        svg: |
          <text x=46 y=20 bold>Great<br/>Pyramid</text>
          <text x=182 y=20 bold>Cleopatra<br/>dies</text>
          <text x=288 y=20 bold>Moon<br/>landing</text>
          <polygon points="18,76 46,42 56,79" fill=yellow-mid/>
          <polygon points="56,79 46,42 74,73" fill=brown-mid/>
          <icon name=crown x=182 y=59 size=38/>
          <icon name=rocket x=290 y=61 size=36/>
          <text x=46 y=92 color=orange>2560 BCE</text>
          <text x=182 y=92 color=orange>30 BCE</text>
          <text x=288 y=92 color=blue>1969 CE</text>
          <path d="M46 103V142M182 103V142M290 103V142" color=muted sw=1/>
          <arrow from=49,128 to=179,128 both sw=1.5/>
          <arrow from=185,128 to=287,128 both sw=1.5/>
          <text x=114 y=115 bold>2,500 years</text>
          <text x=236 y=115 bold>2,000 years</text>
          <rect x=22 y=142 w=162 h=10 fill=orange-mid/>
          <rect x=184 y=142 w=108 h=10 fill=blue-mid/>
          <repeat n=6>
            <line x1={22+i*54} y1=142 x2={22+i*54} y2=157 sw=1.5/>
            <text x={22+i*54} y=168 size=12 color=muted>{ticks[i]}</text>
          </repeat>
          <arrow from=138,192 to=22,192 color=orange/>
          <text x=160 y=192 color=orange bold>BCE</text>
          <text x=204 y=192 color=blue bold>CE</text>
          <arrow from=221,192 to=292,192 color=blue/>
      caption: The pyramid's date and both gaps are rounded.
  four-coins:
    sort: A museum has dated four coins. Put them in order of age.
    answer: [450 BCE, 90 BCE, 40 CE, 300 CE]
    ends: [Oldest, Newest]
    hint: One kind of year counts down as time passes, and the other counts up.
    why: BCE years count down, so 450 BCE comes before 90 BCE. Then the count turns round and climbs through 40 CE to 300 CE.
  measure-a-gap:
    title: Subtract or add?
    text: For the gap between two dates on the **same side**, subtract. For dates on **opposite sides**, add, because there are two stretches to cross. Slide the start back into BCE and watch the second stretch appear.
    figure:
      alt: A bar runs from a chosen start date to 2000 CE. From 1000 CE it is one stretch of 1,000 years. From 3000 BCE it is two stretches, of 3,000 and 2,000 years.
      drawing:
        height: 112
        sliders:
          start:
            label: Start
            stages: [3000 BCE, 2500 BCE, 2000 BCE, 1500 BCE, 1000 BCE, 500 BCE, 1 CE, 500 CE, 1000 CE]
            value: 7
        let:
          year: start*500 - 3000
          left: 184 + year*0.054
          middle: max(left, 184)
          ticks: [3000, 2000, 1000, 1, 1000, 2000]
        readouts:
          Gap to 2000 CE: about {2000 - year} years
          80-year lives, end to end: "{round((2000 - year)/80)}"
        svg: |
          <line x1=14 y1=66 x2=306 y2=66/>
          <repeat n=6>
            <line x1={22+i*54} y1=61 x2={22+i*54} y2=72 sw=1.5/>
            <text x={22+i*54} y=91 size=12 color="{i < 3 ? 'orange' : 'blue'}">{ticks[i]}<br/>{i >= 3 ? 'CE' : 'BCE'}</text>
          </repeat>
          <rect x={middle} y=34 w={292-middle} h=24 fill=blue-mid/>
          <text x={(middle+292)/2} y=20 color=blue bold>{2000 - max(year, 0)} years</text>
          <g if="year < 0">
            <rect x={left} y=34 w={184-left} h=24 fill=orange-mid/>
            <text x="{min((left+184)/2, 154)}" y=20 color=orange bold>{-year} years</text>
          </g>
          <circle cx={left} cy=66 r=6 fill=ink stroke=card/>
  stone-to-stone:
    estimate: Stonehenge's great stones went up in England around 2500 BCE. Machu Picchu was built in Peru around 1450 CE. About how many years lie between them?
    answer: 3950
    unit: years
    tolerance: 0.03
    hint: Are the two dates on the same side of year 1, or on opposite sides?
    why: "The dates are on opposite sides of year 1, so add the two stretches: 2,500 + 1,450 = 3,950 years."
  halfway:
    tap: Egypt's first kings ruled around 3000 BCE. Which date lies halfway between them and 2000 CE?
    figure: measure-a-gap
    answer: 500 BCE
    wrong:
      1 CE: That is where the count turns round, but it has 3,000 years on one side and only 2,000 on the other.
      1500 BCE: That halves only the BCE stretch. The CE years count too.
      500 CE: That is 3,500 years after the first kings, and only 1,500 before 2000 CE.
    hint: Find the whole gap, then slide until half of it is left.
    why: The whole gap is 5,000 years, and 2,500 years after 3000 BCE comes 500 BCE. More than half of Egypt's recorded history was over before Cleopatra was born.
  centuries:
    title: Why the 1900s are the 20th century
    text: A baby's first year is over when she turns one. A **century**, 100 years, is counted the same way. The 1st ended with the year 100, so 150 is already in the 2nd, and 1950 is in the 20th. BCE centuries mirror this.
    figure:
      alt: Four centuries in a row. The 2nd century BCE runs from 200 to 101 and the 1st from 100 to 1. The 1st century CE runs from 1 to 100 and the 2nd from 101 to 200. There is no year 0.
      drawing:
        height: 146
        let:
          names: [2nd, 1st, 1st, 2nd]
          years: [200 to 101, 100 to 1, 1 to 100, 101 to 200]
          hues: [orange, orange, blue, blue]
        svg: |
          <repeat n=4>
            <rect x={6+i*78} y=50 w=74 h=50 rx=6 color={hues[i]}/>
            <text x={43+i*78} y=67 size=16 bold>{names[i]}</text>
            <text x={43+i*78} y=86 size=12>century</text>
            <text x={43+i*78} y=113 size=12 color=muted>{years[i]}</text>
          </repeat>
          <text x=43 y=16 color=orange bold>150 BCE</text>
          <arrow from=43,27 to=43,47 color=orange/>
          <text x=277 y=16 color=blue bold>150 CE</text>
          <arrow from=277,27 to=277,47 color=blue/>
          <text x=160 y=16>No year 0</text>
          <line x1=160 y1=28 x2=160 y2=142 dashed sw=1.2/>
          <text x=82 y=134 color=orange bold>BCE</text>
          <text x=238 y=134 color=blue bold>CE</text>
      caption: 1 CE follows straight after 1 BCE, so an exact gap across the line is one year less than the sum.
  name-the-century:
    match: Match each year to its century.
    answer:
      479 BCE: 5th century BCE
      323 BCE: 4th century BCE
      330 CE: 4th century CE
      476 CE: 5th century CE
    hint: Count the complete hundreds. The year lies in the next one out from year 1.
    why: In 330 and 323, three full hundreds lie between the year and the starting point, so each is in a 4th century. By the same rule, 476 and 479 are each in a 5th.
  who-started-counting:
    text: Nobody noticed year 1. A monk called Dionysius devised the count in 525 CE, starting from his estimate of when Jesus was born. Earlier peoples had counts of their own, often starting afresh with each ruler. Historians translate those into BCE and CE.
    icon: scroll
  spot-the-fake:
    tap: A dealer offers you three ancient objects, each with a date written by its maker. Which one must be a fake?
    answer: A coin stamped "Made in 44 BCE"
    wrong:
      A wine jar marked "Year 5 of the king": Egyptians really did label wine this way, counting from the start of a reign.
      A tablet dated "Year the wall was built": Scribes in ancient Iraq really did name each year after a great event.
    hint: What could each maker have known at the time?
    why: Nobody could count down to a starting point that had not been chosen yet. Every BCE date is a label added long afterwards.
