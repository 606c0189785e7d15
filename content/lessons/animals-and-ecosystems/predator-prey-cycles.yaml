takeaway: Predator numbers respond to their prey after a delay, which can keep both populations rising and falling in a repeating cycle.
keywords: [lynx, snowshoe hare, predator, prey, population cycle, boom and bust, Canada, time lag]
steps:
  furs:
    title: A rhythm in the account books
    icon: paw-prints
    text: For two centuries, fur traders in Canada recorded how many lynx skins they bought. About every ten years the number soared, and then it collapsed. What could make a wild cat boom and bust so regularly?
    reveal: Its dinner. The lynx lives mostly on **snowshoe hares**, and they boom and bust to the same beat.
  waves:
    text: Look at which curve turns first. Well-fed lynx raise more kittens, but kittens take time to grow up. So the lynx peak comes a year or two **after** the hare peak, just when the hares are already running short.
    figure:
      alt: Hare and lynx numbers rise and fall every ten years. Hares peak in years 3 and 13, and lynx in years 5 and 15.
      caption: A sketch. Real hares outnumber lynx by far more than this.
      plot:
        x: { min: 0, max: 20, step: 5, title: Years }
        y: { min: 0, max: 4, title: Animals, ticks: none }
        series:
          - { y: exp(1.2*cos(2*pi*(x - 3)/10)), label: Hares, color: teal }
          - { y: 0.6*exp(cos(2*pi*(x - 5)/10)), label: Lynx, color: orange }
  next-peak:
    estimate: In one forest, hares peak every 10 years, and lynx peak 2 years after the hares. The hares last peaked 5 years ago. How long is it until the next lynx peak?
    answer: 7
    unit: years
    tolerance: 0
    hint: Find the next hare peak first.
    why: The hares peak again in 5 years, and the lynx follow 2 years later. The last lynx peak was 3 years ago.
  forest:
    text: Step through one cycle in a patch of forest. Many lynx drive the hares down. With few hares, the lynx starve or leave. With few lynx, the hares recover. Each population is always reacting to the other, a little too late.
    figure:
      alt: A snowy forest with a group of hares and a group of lynx. A slider moves through ten years, and the two groups grow and shrink in turn.
      caption: A simplified model.
      drawing:
        height: 204
        sliders:
          year: { label: Year, min: 0, max: 10, step: 1, value: 3 }
        let:
          hareCount: round(13 + 11*cos(2*pi*(year - 3)/10))
          lynxCount: round(4 + 3*cos(2*pi*(year - 5)/10))
        readouts: { Hares: '{hareCount}', Lynx: '{lynxCount}' }
        svg: |
          <rect x=4 y=30 w=312 h=170 rx=12 fill=blue-soft/>
          <repeat n=9><icon name=evergreen-tree x={24+i*34} y={24+4*noise(i)} size=38/></repeat>
          <repeat n=24><icon if="i < hareCount" name=rabbit x={30+(i%8)*37} y={66+floor(i/8)*31} size=27/></repeat>
          <repeat n=7><icon if="i < lynxCount" name=game:lynx-head color=orange x={34+i*42} y=173 size=38/></repeat>
  at-lynx-peak:
    tap: Find the year in which this forest has the most lynx. What are the hares doing then?
    figure: forest
    answer: Already falling fast
    wrong:
      Just reaching their peak: The hares peaked two years earlier. The lynx took that long to catch up.
      Still rising: So many hunters remove hares faster than hares can breed.
      At their lowest: That comes three years later, after the lynx have eaten most of them.
    hint: Compare the hares one year before and one year after.
    why: The lynx peak in year 5, while the hares drop from 22 to 16 to 10. Hunting is heaviest when hunters are most numerous.
  lemmings:
    timeline: In Greenland, stoats hunt lemmings in a four-year cycle. Order what follows a moment when lemmings are multiplying and stoats are at their scarcest.
    answer: { Lemmings reach their peak: Year 1, Stoats reach their peak: Year 2, Lemmings hit their low: Year 3, Stoats hit their low again: Year 4 }
    hint: The hunter copies each move of its prey, after a delay.
    why: Plentiful lemmings feed a rise in stoats, the stoats help to crash the lemmings, and hunger then crashes the stoats.
  experiment:
    text: Are predators the whole story? In the Yukon, ecologists gave hares extra food in some large plots, fenced out lynx and coyotes from another, and did both in one more. Each change helped. Together they did far more, so food and hunters both matter.
    figure:
      alt: Compared with untouched forest, hares were about 2 times as dense behind a fence, 3 times with extra food and 11 times with both.
      bar:
        title: Hares, relative to untouched forest
        unit: ×
        bars: [[Untouched, 1], [Fence, 2], [Food, 3], [Both, 11]]
        highlight: Both
  mites:
    gap: Two kinds of mite live in a greenhouse. Red mites peak in weeks 4, 14 and 24, and pale mites in weeks 6, 16 and 26. The timing suggests that ___.
    answer: pale mites eat red mites
    wrong: [red mites eat pale mites, neither affects the other]
    hint: Whose peak comes shortly after the other's?
    why: A predator peaks shortly after its prey. The pale mites trail the red ones by two weeks each time. Removing them would be the way to test the idea.
  spray:
    tap: Ladybirds eat aphids, and breed far more slowly than aphids do. A gardener's spray kills nearly all of both, then washes away. What is likely a month later?
    answer: The aphids boom before the ladybirds recover
    wrong:
      Both come back together, at the same pace: Ladybirds cannot increase until there are aphids to eat, and they breed more slowly.
      The ladybirds boom before the aphids do: A predator cannot multiply while its food is scarce.
    hint: Which part of a cycle begins with few prey and few predators?
    why: The surviving aphids have plenty of sap and almost no enemies. The ladybirds lag behind, so a spray can leave a pest commoner than before.
