takeaway: A belief can be justified and true and still not be knowledge, when it is only luck that connects the evidence to the truth.
keywords: [Gettier, justified true belief, knowledge, luck, stopped clock, fake barns, definition of knowledge, epistemology]
steps:
  recipe:
    title: Three ingredients
    text: What is it to know something? You must believe it. It must be true. And since a lucky guess is not knowledge, you must have good reason. So knowledge is **justified true belief**. In 1963 Edmund Gettier upset this definition with a paper three pages long.
    figure:
      alt: Among beliefs, one circle holds the true and another the justified. True alone is a lucky guess, justified alone an honest error, and the overlap is marked "Knowledge?"
      venn:
        sets: [True beliefs @teal, Justified beliefs @orange]
        a: [Lucky guess]
        ab: ['Knowledge?']
        b: [Honest error]
  clock:
    text: Here is a case of his kind, borrowed from Bertrand Russell. You glance at a station clock that has always been reliable, and believe that it is two o'clock. Unknown to you, the clock stopped last night. Choose when you walk past.
    figure:
      alt: A stopped clock always shows two. A second dial shows the real time, which matches it at only one setting.
      drawing:
        height: 160
        sliders:
          hour: { label: Real time, min: 1, max: 12, step: 1, value: 5, unit: o’clock }
        readouts: { Justified: 'yes', 'True': "{hour == 2 ? 'yes' : 'no'}" }
        let: { names: [Station clock, Real time] }
        svg: |
          <repeat n=2 as=j><g transform="translate({82 + j*156} 68)"><circle r=58 fill=white stroke="{j == 0 ? 'brown-mid' : 'blue-mid'}" sw=7/><repeat n=12><path d="M0 -50 v7" stroke=black transform="rotate({i*30})"/></repeat><path d="M0 0 V-40" stroke=black sw=3/><path d="M0 0 V-28" stroke=#C8423B sw=5 transform="rotate({j == 0 ? 60 : hour*30})"/><circle r=4 fill=black/><text x=0 y=78 bold>{names[j]}</text></g></repeat>
  verdict:
    tap: At two, you read the time from a trusted clock that has stopped at two. Your belief is justified and true, yet it hardly seems that you know. What does that show about justification, truth and belief as conditions for knowledge?
    figure: clock
    answer: Together they are not sufficient
    wrong:
      Truth is not necessary: Nothing here is a case of knowing something false.
      Justification is not necessary: That would need a case of knowledge without reasons. This is reasons without knowledge.
    hint: Does the definition let in too much, or too little?
    why: Every box is ticked, and something is still missing. You would have believed the same at any other hour.
  mirage:
    text: In India, around 770, Dharmottara described a traveller who sees a mirage and believes that there is water ahead. There is, hidden under a rock. Such cases share a recipe. **Bad luck** cuts the link between the evidence and the truth. Then **good luck** makes the belief true anyway.
    figure:
      alt: A traveller's line of sight ends at a shimmering mirage. The real water lies unseen beneath a rock at the same spot.
      drawing:
        height: 160
        svg: |
          <rect w=320 h=160 fill=#FBE9C2/><circle cx=120 cy=26 r=15 fill=#F2A03D/><rect y=90 w=320 h=70 fill=#DDB06A/><circle cx=34 cy=46 r=9 fill=#8A5A38/><path d="M20 104 q0 -48 14 -48 t14 48Z" fill=#A9472F/><arrow from=50,48 to=184,78 dashed color=black sw=1.2/><repeat n=3><path d="M{190 + i*6} {72 + i*7} q8 -5 16 0 t16 0 t16 0 t16 0 t16 0" stroke=#7DB9E0 sw=3 fill=none/></repeat><text x=236 y=54 color=black>what he sees</text><ellipse cx=240 cy=128 rx=34 ry=12 fill=#2F7FC0/><path d="M204 120 q4 -26 34 -26 t38 26Z" fill=#7C7468/><text x=196 y=132 anchor=end color=black>what makes him right</text>
  build:
    gap: You see a lifelike model sheep, and believe that there is a sheep in the field. To make this a Gettier case, add that a real sheep is ___.
    answer: in the field, out of sight
    wrong: [in the next field, what you are really seeing]
    hint: The belief must come out true, for a reason unconnected with your evidence.
    why: The model is the bad luck, and the hidden sheep is the good luck that cancels it.
  diagnose:
    match: Four people believe that Ola is in Accra. Match each to what they have.
    answer:
      Is having lunch with her there: Knowledge
      Stuck a pin in a map, and she is there: A lucky guess
      Saw her ticket, but she missed the flight: A justified false belief
      Saw her double there, and she is there too: A Gettier case
    hint: Check the truth, then the evidence, then the link between them.
    why: The last has both truth and good evidence, but the one has nothing to do with the other.
  barns:
    text: An obvious repair is to require that the fact itself **cause** your belief, with no false step on the way. But suppose that Henry drives through a district full of fake barn fronts, perfect from the road. He happens to look at the only real one, and thinks, "That is a barn."
    figure:
      alt: Five identical barn fronts line a road. Four are flat boards held up by props. Henry's car is opposite the only one with a building behind it.
      drawing:
        height: 150
        svg: |
          <rect w=320 h=150 fill=#B9D49A/><rect y=112 w=320 h=30 fill=#6B7280/><repeat n=5><g transform="translate({8 + i*61} 80)"><path if="i != 2" d="M30 -36 L54 -14 M38 -22 L54 -6" stroke=#6B4423 sw=2.5/><g if="i == 2"><path d="M40 0 L58 -18 V-46 L40 -28Z" fill=#7C2A26/><path d="M40 -28 L58 -46 L38 -64 L20 -46Z" fill=#4C505A/></g><path d="M0 0 V-28 L20 -46 L40 -28 V0Z" fill=#B8433A/><path d="M10 0 V-20 H30 V0 L10 -20 M30 -20 L10 0" stroke=white sw=1.5 fill=none/></g></repeat><icon name=automobile x=150 y=122 size=42/><arrow from=150,108 to=150,84 color=black dashed sw=1.5/>
  odds:
    estimate: A district has 49 fake barns and 1 real one, and Henry would call any of them a barn. If he looks at one at random, what is his chance of being right?
    answer: 2
    unit: '%'
    tolerance: 0.03
    hint: Count all the things that look like barns.
    why: One in 50. A real barn caused his belief in the normal way, yet he could very easily have been wrong. Many philosophers, though not all, deny that he knows.
  safety:
    icon: shield
    text: That suggests a **safety** condition. You know only if you could not easily have been wrong, believing in that way. It has counterexamples too, and after sixty years no definition is agreed. Timothy Williamson concludes that knowledge is basic, and cannot be built from simpler parts.
  safest:
    sort: Each person reads the right time from a working clock. Order their beliefs by safety.
    answer: [Picks the one working clock in a shop of stopped ones, Picks a clock in a shop where half are stopped, Picks a clock in a shop where all keep good time]
    ends: [Least safe, Safest]
    hint: What if each had glanced a little to the left?
    why: All three may have just the same experience. Whether you know can depend on surroundings that you never noticed.
