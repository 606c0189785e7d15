title: Knowledge detective
order: 18
kind: detective
group: Puzzles
blurb: Search the scene, crack the case
about: >-
  Each case is a small mystery that a little science or history can solve. Move the magnifying glass to
  find every clue, decide what happened, then present the one clue that answers the last doubt. Some
  clues only rule things out. The cases and their characters are invented, but the reasoning is real.
lessons: [premises-and-conclusions, popper-and-falsifiability, affirming-the-consequent]
cover:
  background: ['#10182E', '#1F5560']
  svg: |
    <glow x="150" y="105" r="160" color="#FFC56B" opacity=".6"/>
    <icon name="paw-prints" x="44" y="196" r="24" rotate="50" opacity=".6"/><icon name="paw-prints" x="262" y="52" r="22" rotate="50" opacity=".6"/><icon name="feather" x="52" y="62" r="22" opacity=".7"/>
    <path d="M196 148 246 198" stroke="#3B1D12" stroke-width="20"/><path d="M188 140 202 154" stroke="#E8B25C" stroke-width="14"/>
    <circle cx="148" cy="102" r="56" fill="#FFF1CF" stroke="#E8B25C" stroke-width="10"/><icon name="old-key" x="148" y="102" r="36"/><path d="M108 90a42 42 0 0 1 30-29" fill="none" stroke="#fff" stroke-width="6"/>
