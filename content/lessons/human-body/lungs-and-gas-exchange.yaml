takeaway: Muscles enlarge your chest to draw air into millions of tiny sacs, where oxygen seeps into the blood and carbon dioxide seeps out.
keywords: [lungs, breathing, oxygen, carbon dioxide, diaphragm, alveoli, air sacs, asthma, breath]
steps:
  no-muscles:
    title: Lungs cannot inflate themselves
    text: Put a hand on your chest and breathe in. Does your chest swell because air comes in, or does air come in because your chest swells?
    reveal: "**The chest moves first.** Muscles make the space bigger, and the air outside pushes in to fill it."
    icon: lungs
  diaphragm:
    text: The main breathing muscle is the **diaphragm**, a dome under your lungs. When it tightens, it flattens and stretches the lungs downwards. When it relaxes, they spring back and the air flows out.
    figure:
      alt: Two lungs rest on a domed diaphragm. As the diaphragm tightens and moves down, the lungs lengthen. They hold 2.5 litres when it is relaxed and 0.5 litres more for each of five steps.
      drawing:
        height: 226
        sliders:
          pull: { label: Diaphragm's pull, min: 0, max: 5, step: 1, value: 0 }
        let: { dome: 138 + pull*9, edge: 184 + pull*3 }
        readouts: { Air in the lungs: 'about {fixed(2.5 + pull/2, 1)} litres' }
        svg: |
          <path d="M136 4 V26 Q76 34 62 62 L68 222 H252 L258 62 Q244 34 184 26 V4Z" fill=brown-soft/>
          <path d="M146 62 C140 32 {84 - pull} 56 {82 - pull} {edge - 7} Q104 {dome} 146 {dome - 6}Z M174 62 C180 32 {236 + pull} 56 {238 + pull} {edge - 7} Q216 {dome} 186 {dome - 5} Q192 {dome - 26} 174 104Z" fill=pink-mid stroke=pink sw=1.5/>
          <g color=#FBE9EE><path d="M160 8 V70" sw=12/><path d="M160 70 L128 92 M160 70 L192 92" sw=8/><path d="M128 92 L122 72 M128 92 L104 106 L96 124 M128 92 L120 {dome - 20} l-12 14 M120 {dome - 20} l12 6 M192 92 L198 72 M192 92 L216 106 L224 124 M192 92 L203 {dome - 20} l10 14" sw=3/></g>
          <path d="M154 8 V68 M166 8 V68" color=pink sw=1/>
          <path d="M{78 - pull} {edge + 6} Q100 {dome} 160 {dome} Q220 {dome} {242 + pull} {edge + 6}" color=red sw={6 + pull*0.5}/>
          <arrow if="pull > 0" from=160,10 to=160,{30 + pull*6} color=blue sw=2.5/>
          <text x=160 y={dome + 22} bold color=red>Diaphragm</text>
          <label x=268 y=16 to=166,24>Windpipe</label><label x=28 y=100 to=106,92>Lung</label>
  hiccup:
    tap: A hiccup begins when the diaphragm suddenly tightens. What does the air do at that instant?
    figure: diaphragm
    answer: It rushes in
    wrong:
      It is squeezed out: Tightening flattens the dome, which makes more room in the chest.
      It stays where it is: The space has changed size, so air has to move.
    hint: Increase the pull, and watch the size of the lungs.
    why: The jerk enlarges the chest and draws in a gulp of air. The "hic" is your vocal cords snapping shut on it.
  air-per-hour:
    estimate: At rest you take about 12 breaths a minute, each of half a litre. How much air is that in an hour?
    answer: 360
    unit: litres
    hint: Find the amount for one minute first.
    why: Six litres a minute for 60 minutes is 360 litres, or about two full bathtubs.
  air-sac:
    text: Cells need oxygen to get energy from food, and they make carbon dioxide as waste. The swap happens in hundreds of millions of **air sacs**, each wrapped in blood vessels. Nothing pumps the gases across. Each seeps through a very thin wall, **from where it is plentiful to where it is scarce**.
    figure:
      alt: A blood vessel curves round an air sac. Carbon dioxide passes from the arriving blood into the sac, and oxygen passes from the sac into the blood that leaves.
      drawing:
        height: 206
        svg: |
          <defs><linearGradient id=blood x1=0 y1=0 x2=1 y2=0><stop offset=0.25 stop-color=#7D2A55/><stop offset=0.75 stop-color=#F04A4A/></linearGradient></defs>
          <path d="M16 84 H62 Q80 84 81 108 A79 79 0 0 0 239 108 Q240 84 258 84 H304" fill=none stroke=url(#blood) sw=24/>
          <path d="M144 6 V46 A64 64 0 1 0 176 46 V6" fill=blue-soft stroke=pink sw=2.5/>
          <text x=160 y=70 bold>Air sac</text><arrow from=160,10 to=160,52 both color=muted/>
          <arrow from=22,84 to=58,84 color=white/><arrow from=262,84 to=298,84 color=white/>
          <arrow from=108,166 to=132,134 color=yellow-mid sw=4/><text x=128 y=110 bold>Carbon<br/>dioxide</text>
          <arrow from=188,130 to=214,166 color=blue-mid sw=4/><text x=192 y=114 bold color=blue>Oxygen</text>
          <text x=48 y=50>Blood low<br/>in oxygen</text><text x=272 y=50>Blood rich<br/>in oxygen</text>
  breathless:
    match: Four people are short of oxygen. Match each cause to the step that it spoils.
    answer:
      Asthma narrows the airways: Air is slow to get in and out
      Pneumonia floods the sacs: Oxygen must cross a layer of liquid
      Smoking merges many sacs into a few: There is less wall to cross
      A climber stands on Kilimanjaro: Each lungful holds less oxygen
    hint: Follow the oxygen from the outside air, down the tubes and through the wall.
    why: Good exchange needs rich air, open tubes, a thin barrier and a huge surface. Losing any one leaves you breathless.
  used-air:
    title: Second-hand air
    text: Fresh air is 21% oxygen. How much do you think is left in the air that you breathe out?
    reveal: About **16%**. You keep only a quarter or so, which is why a rescuer's breath can keep another person alive.
  oxygen-slope:
    sort: Oxygen always seeps towards a place where its level is lower. Order these places by their oxygen level.
    answer: [The air in the room, The air in an air sac, Blood just reaching a leg, A hard-working leg muscle cell]
    ends: [Highest, Lowest]
    hint: It must be downhill for the whole of the oxygen's journey.
    why: Cells keep using oxygen up, so their level is the lowest. Breathing keeps topping up the other end, and oxygen flows down the slope between them.
  sprint:
    gap: After a sprint you pant, partly to take in oxygen and partly to get rid of extra ___.
    answer: carbon dioxide
    wrong: [nitrogen, sugar, salt]
    hint: What do cells make when they get energy from food?
    why: Busy muscles make more of this waste gas. Your brain tracks it closely, and its build-up is what makes holding your breath unbearable.
