title: The impossible antique
order: 3
lesson: bce-ce-and-centuries
brief: A dealer in Marseille offers a museum three treasures from the time of Julius Caesar. The curator is sure that one is a fake. Which?
alt: An antique shop with a large jar, a scroll on a shelf, a coin under a glass dome and an open reference book.
picture:
  background: ['#4A1D33', '#26122A']
  svg: |
    <path d="M30 0v270M90 0v270M150 0v270M210 0v270M270 0v270M330 0v270" stroke="#fff" stroke-width="22" opacity=".035"/><glow x="190" y="130" r="190" color="#FFB85C" opacity=".55"/>
    <path d="M190 0v30" stroke="#C9973F" stroke-width="3"/><path d="M164 52a26 24 0 0 1 52 0z" fill="#2F7A5B"/><glow x="190" y="56" r="30" color="#FFF3C4"/>
    <path d="M244 112h108M14 92h104" stroke="#A9693A" stroke-width="8"/><icon name="scroll" x="292" y="82" r="27"/><icon name="books" x="42" y="66" r="23"/><icon name="hourglass-done" x="92" y="70" r="19"/>
    <path d="M0 244h360v116H0z" fill="#7A4526"/><path d="M0 244h360" stroke="#C98A4B" stroke-width="5"/><path d="M0 286h360M0 326h360" stroke="#5A3019" stroke-width="2"/>
    <ellipse cx="66" cy="268" rx="38" ry="8" fill="#2B140F" opacity=".5"/><icon name="amphora" x="66" y="208" r="62"/><path d="M50 214q6-8 10 0t10 2M66 234q5-7 12-2" fill="none" stroke="#FFF6E0" stroke-width="2.5"/>
    <rect x="150" y="234" width="88" height="18" rx="5" fill="#2B140F"/><path d="M166 234q28-22 56 0z" fill="#B3263A"/><circle cx="194" cy="198" r="24" fill="#D9DEE8" stroke="#98A1B3" stroke-width="3"/><icon name="game:laurel-crown" x="194" y="191" r="12" color="#6B7488"/><text x="194" y="213" font-size="8" fill="#4B5468" font-family="Inter_600SemiBold" text-anchor="middle">44 BC</text>
    <path d="M156 234v-48a38 38 0 0 1 76 0v48" fill="#fff" fill-opacity=".12" stroke="#FFEFD6" stroke-width="1.5"/><icon name="open-book" x="284" y="298" r="44" rotate="-8"/><icon name="fountain-pen" x="206" y="318" r="17"/>
clues:
  - { name: Jar, x: 66, y: 212, text: A wine jar crusted with the tubes of sea worms. Its maker's stamp matches jars from a Roman shipwreck. }
  - { name: Coin, x: 194, y: 198, text: 'Real silver, and well worn. It shows a laurel wreath and the date 44 BC.' }
  - { name: Scroll, x: 292, y: 82, text: A laboratory dated both its papyrus and its ink to between 100 BCE and 20 CE. }
  - { name: Reference book, x: 284, y: 298, text: Romans usually named each year after its two consuls. Counting years from the birth of Christ began in the sixth century. }
verdict:
  prompt: Which treasure is the fake?
  answer: The silver coin
  wrong:
    The wine jar: Its stamp and its crust both fit a long stay in a Roman wreck.
    The papyrus scroll: A range of dates is normal for a laboratory test, and Caesar's life overlaps it.
proof:
  prompt: The dealer insists that the mint simply stamped the current year. Which clue tells you when that way of numbering years was invented?
  clue: Reference book
  hint: The coin only makes a claim. Look for an independent source to check it against.
explanation: >-
  Nobody living in 44 BC could have called it that. The count was devised more than five centuries
  later, and the English abbreviation is later still. Something that belongs to the wrong time is an
  anachronism, and one is enough to expose a fake, however old its silver looks.
