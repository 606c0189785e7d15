title: Logic puzzles
order: 19
kind: puzzles
group: Puzzles
blurb: Owls, mosaics and lanterns
about: >-
  Three kinds of puzzle, each running from gentle to tough. Every owl roost and every mosaic has exactly
  one solution. Start where there is least choice: the smallest garden, or the longest run. With the
  lanterns the order of your taps never matters, and tapping one twice undoes it. The light bulb makes
  one move for you whenever you like.
lessons: [depth-first-backtracking, natural-deduction-and-reductio, parity-and-check-digits]
cover:
  background: ['#1A1245', '#6A2C70']
  svg: |
    <stars x="160" y="100" r="200"/><glow x="160" y="112" r="150" color="#C79BFF" opacity=".6"/>
    <g transform="translate(160 112) rotate(-8) translate(-68 -68)"><g stroke="#10131F" stroke-width="4"><path d="M0 0h34v34h34v68H34v34H0z" fill="#86EFAC"/><path d="M34 0h34v34H34z" fill="#FDBA74"/><path d="M68 0h68v136h-34v-34H68z" fill="#93C5FD"/><path d="M34 102h68v34H34z" fill="#F9A8D4"/></g>
    <path d="M34 0v136M68 0v136M102 0v136M0 34h136M0 68h136M0 102h136" stroke="#10131F" opacity=".25"/><icon name="owl" x="51" y="17" r="15"/><icon name="owl" x="119" y="51" r="15"/><icon name="owl" x="17" y="85" r="15"/></g>
    <glow x="268" y="84" r="44" color="#FF8A2A"/><icon name="red-paper-lantern" x="268" y="84" r="22"/><icon name="puzzle-piece" x="52" y="150" r="22"/>
