alt: Two pea plants, a square showing how their gene copies can combine, and two jars that collect yellow and green seeds. Drag to adjust, and tap to run.
prediction:
  prompt: Brno, about 1860. Crossing pure yellow peas with pure green ones gives only yellow seeds. What do you get by crossing two of those yellow offspring?
  answer: About a quarter green
  wrong:
    Only yellow again: Green was hidden in the parents, not lost.
    About half green: A seed is green only if both parents pass green on, which is a half times a half.
method: Count the seeds from all three crosses. Each plant has two copies of the gene, Y for yellow or y for green.
action: Harvest
sliders:
  cross: { label: Parents, stages: [YY × yy, Yy × Yy, Yy × yy] }
  seeds: { label: Seeds to count, min: 20, max: 400, step: 20, value: 400 }
let:
  names: [YY × yy, Yy × Yy, Yy × yy]
readouts:
  Parents: '{names[cross]}'
  Yellow: '{yellow}'
  Green: '{green}'
  '% green': '{fixed(100 * green / seeds, 0)}%'
conclusion:
  prompt: Which idea explains all three crosses?
  answer: Green shows only with two green copies
  wrong:
    The parents' colours blend like paint: No seed came out yellowish green, and pure green came back.
    Yellow wipes out the green copy for good: Two yellow parents gave green seeds, so green had survived.
explanation: >-
  Each parent passes on one of its two copies at random, and one Y is enough for yellow. Two Yy parents
  therefore give three yellow seeds to one green, on average. Mendel counted 6,022 yellow and 2,001
  green. Try 20 seeds to see why he needed so many: small samples wander far from the ratio.
overlay: |
  <path d="M140 42h80v80h-80zM180 42v80M140 82h80" fill="none" stroke="#808CAD" stroke-width="1.2"/>
  <g id="side">
    <path d="M48 86Q36 60 46 36t-8-14q-4 8 3 7M43 46l14-6" fill="none" stroke="#5DB544" stroke-width="2.5"/><path d="M42 68Q20 70 16 50q22-2 26 18zM42 50Q22 48 22 30q18 2 20 20zM47 34Q50 14 68 16 66 32 47 34z" fill="#7ACB52"/>
    <path d="M56 38Q86 44 82 82 52 74 56 38z" fill="#2F8A3C"/><circle cx="64" cy="50" r="4.5" fill="#B5E68A"/><circle cx="69" cy="59" r="5" fill="#B5E68A"/><circle cx="74" cy="69" r="4.5" fill="#B5E68A"/>
    <path d="M72 100q26 0 42-16m-8 1 8-1-1 8" fill="none" stroke="#808CAD" stroke-width="1.5"/>
    <path d="M31 166v150q0 9 9 9h120q9 0 9-9V166" fill="#BFE3FF" fill-opacity=".07" stroke="#BFE3FF" stroke-width="2"/>
    <path d="M27 166h146" stroke="#BFE3FF" stroke-width="5" opacity=".5"/><path d="M42 182v120" stroke="#fff" stroke-width="6" opacity=".16"/>
  </g>
  <use href="#side" transform="matrix(-1 0 0 1 360 0)"/>
  <g font-family="Inter_600SemiBold" fill="#C3CAE0" text-anchor="middle"><text x="50" y="136">Parent</text><text x="310" y="136">Parent</text><text x="100" y="349">Yellow</text><text x="260" y="349">Green</text></g>
