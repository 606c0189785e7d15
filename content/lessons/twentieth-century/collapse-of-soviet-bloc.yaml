takeaway: Eastern Europe's regimes rested on fear of Soviet force, and once that was withdrawn each protest made the next one safer, so that they fell within months.
keywords: [Berlin Wall, "1989", Soviet Union, Gorbachev, communism, Solidarity, Leipzig, Cold War, East Germany, protest]
steps:
  mistake:
    title: Opened by mistake
    icon: brick
    text: On 9 November 1989 an East German spokesman, misreading his notes, said that new travel rules applied immediately. Crowds gathered at the Berlin Wall, where guards had shot escapers for 28 years. That night the guards opened the gates. A slip can topple only something that is ready to fall.
  tanks:
    text: The communist economies had been falling behind for decades. But people remembered what followed protest. Soviet tanks had crushed East Germans in 1953, Hungarians in 1956 and Czechoslovaks in 1968. Then **Mikhail Gorbachev**, Soviet leader from 1985, needing to cut costs and reform at home, signalled that he would not send them.
  why-then:
    tap: North Korea and Cuba suffered far worse economic crises in the 1990s than East Germany had in 1989, yet their regimes survived. What does that suggest?
    answer: Hardship topples few regimes that are still ready to use force
    wrong:
      East Germans were mostly content with their standard of living: They compared it nightly with West German television, and left when they could.
      Economic failure had nothing to do with the events of 1989: It drove Gorbachev's reforms and the discontent. It just was not sufficient.
      The poorer a country is, the sooner its rulers fall: These cases show the opposite.
    hint: What did those two governments keep that East Germany's lost?
    why: Stagnation explains why people were unhappy. The removal of the Soviet threat explains why they could act on it in 1989 and not before.
  leipzig:
    text: Poland tested the promise. In June 1989 the Solidarity movement swept partly free elections, and no tanks came. Hungary let East Germans out to the West. In Leipzig, people marched every Monday. On 9 October they expected a massacre, but were so many that local commanders held back.
    figure:
      alt: Leipzig's Monday marches grow from about 5,000 on 25 September to 15,000, 70,000, 120,000 and 300,000 on 23 October.
      caption: Crowd estimates vary.
      bar:
        title: Marchers in Leipzig, 1989 (thousands)
        bars: [[25 Sep, 5], [2 Oct, 15], [9 Oct, 70], [16 Oct, 120], [23 Oct, 300]]
  thresholds:
    text: Opinions did not change sixtyfold in a month. In the economist Timur Kuran's account, people had been hiding them. Each person has a **threshold**, the number who must already be marching before he or she dares to join. Lower everyone's threshold a little and watch the result.
    figure:
      alt: Ten people have thresholds of 0, 3, 4, 5, 6, 7, 8, 9, 10 and 15. Only the first marches. Lowering all thresholds by one changes nothing, but lowering them by two brings out nine people.
      caption: A model. Each number is how many others that person needs to see marching.
      drawing:
        height: 130
        sliders:
          reduction: { label: Thresholds lowered by, min: 0, max: 4, step: 1, value: 0 }
        let:
          thresholds: [0, 3, 4, 5, 6, 7, 8, 9, 10, 15]
          marcherCount: "reduction < 2 ? 1 : 9"
        readouts: { Marching: '{marcherCount} of 10' }
        svg: |
          <repeat n=10><g transform="translate({19+i*31} 0)">
            <g if="i < marcherCount"><path d="M10 64V26" color=brown/><rect x=-2 y=14 w=23 h=15 rx=2 fill=yellow-mid/></g>
            <g fill="{i < marcherCount ? 'teal-mid' : 'grey-mid'}"><circle cx=0 cy=48 r=7/><path d="M-7 96L-9 62Q0 53 9 62L7 96Z"/></g>
            <text x=0 y=113 bold size=15>{max(0, thresholds[i]-reduction)}</text>
          </g></repeat>
  cascade:
    gap: Seven people will march once they see at least 0, 1, 2, 2, 5, 5 and 6 others marching. The protest stops growing at ___ people.
    answer: 4
    accept: [four]
    hint: Start with the person who needs nobody, and add whoever is then willing.
    why: The first brings out the second, and those two bring out two more. The next need five and see only four. If just one of them needed four, all seven would march.
  surprise:
    tap: Almost no expert predicted the revolutions of 1989. What does this threshold model suggest as the reason?
    figure: thresholds
    answer: A fragile regime can look just like a safe one
    wrong:
      Most people supported the regime until the last week: In the model nobody's opinion changes, only their willingness to show it.
      A large effect must have had a large, hidden cause: One small step on the slider takes the crowd from one to nine.
      Crowds grow steadily, so the experts missed a clear trend: The first step on the slider produces no growth at all.
    hint: Compare what an observer would see in the street at the first three settings.
    why: The street looks equally quiet until the tipping point. Where people hide their views, neither spies nor the rulers themselves can tell how near it is.
  dominoes:
    text: The cascade ran between countries too. Czechoslovakia's rulers gave way within three weeks of the Wall's opening. Romania's dictator did order shooting, but his army changed sides. Then the Soviet Union's own republics claimed the same freedom. After a failed coup by hardliners, it dissolved in December 1991.
  chain:
    timeline: Each success lowered the fear in the next place. Order them.
    answer:
      Poles vote the communists down, and Moscow accepts it: 4 June 1989
      Leipzig marches, and nobody shoots: 9 October 1989
      The Berlin Wall opens: 9 November 1989
      Romania's dictator flees: 22 December 1989
      The Soviet Union is dissolved: 26 December 1991
    hint: The wave began where opposition was best organised and reached the centre last.
    why: Poland's struggle took a decade, East Germany's some weeks and Romania's days. Each country had more evidence than the last that the old rules were gone.
