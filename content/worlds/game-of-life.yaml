title: Game of Life
order: 23
kind: life
group: Patterns
blurb: Draw something and watch it live
about: >-
  John Conway's game has two rules. An empty cell with exactly three live neighbours comes alive. A live
  cell survives only with two or three. From that come shapes that blink, travel and build other shapes.
  Draw with one finger, move and zoom with two, or start from the library.
  New cells are pale green, old ones turn gold, and
  those that die leave a violet trail. The grid is 96 cells each way, and whatever leaves one edge comes
  back at the other.
lessons: [turing-machines, halting-problem, logic-gates]
cover:
  background: ['#06121F', '#12384A']
  svg: |
    <pattern id="cells" x="4" y="8" width="24" height="24" patternUnits="userSpaceOnUse"><rect x="1.5" y="1.5" width="21" height="21" rx="5" fill="#fff"/></pattern>
    <mask id="grid"><rect width="320" height="240" fill="url(#cells)"/></mask><glow x="165" y="120" r="130" color="#26D9B3" opacity=".7"/>
    <g mask="url(#grid)"><rect width="320" height="240" fill="#0B1B2E" opacity=".7"/><path d="M100 56h48v24h-48zM124 80h24v48h-24zM148 104h24v24h-24zM76 32h24v24H76z" fill="#6D4BE0" opacity=".6"/>
    <path d="M148 80h24v24h-24zM172 104h24v24h-24zM124 128h72v24h-72z" fill="#A6FFD9"/><path d="M244 32h48v48h-48zM52 152h24v24H52zM28 176h24v24H28zM76 176h24v24H76zM52 200h24v24H52z" fill="#FFB84D"/><path d="M244 152h24v72h-24z" fill="#26D9B3"/></g>
