title: Shells in the sky
order: 10
lesson: plate-boundaries-and-mountains
brief: In Nepal, 4,000 metres up and far from any coast, Pema finds the coiled shell of a sea creature. How did it get there?
alt: A Himalayan cliff of folded rock layers with fossil shells. A survey instrument stands on top, and a trader's pack animal waits below.
picture:
  background: ['#174A9C', '#CDE6FA']
  svg: |
    <path d="M110 220 220 50l46 66 34-44 80 130v120H110z" fill="#8FA3C9"/><path d="M220 50l-38 60 26-12 12 22 14-24 22 6zM300 72l-22 30 18-4 10 14 16-6z" fill="#fff"/><icon name="cloud" x="320" y="160" r="28" opacity=".9"/>
    <clipPath id="cliff"><path d="M0 96l110-6 50 30 22 60 40 50 16 100H0z"/></clipPath><g clip-path="url(#cliff)"><path d="M0 80h250v260H0z" fill="#8A6E55"/><g fill="none" stroke-width="17"><path id="bed" d="M-10 190Q50 70 110 140T250 130" stroke="#C9AE86"/><path d="M-10 222Q50 102 110 172T250 162" stroke="#5B4A44"/><use href="#bed" y="64"/><path d="M-10 310Q50 190 110 256T250 250" stroke="#3A3842" stroke-width="52"/></g></g>
    <icon name="game:ammonite" x="142" y="272" r="19" color="#EBD9B4"/><icon name="game:ammonite" x="176" y="284" r="10" color="#C9B890" rotate="80"/><icon name="game:ammonite" x="108" y="254" r="9" color="#C9B890"/>
    <path d="M0 322q180-20 360-34v72H0z" fill="#8A8A55"/><path d="M84 62 70 94m14-32 14 30M84 62v30" stroke="#F6C945" stroke-width="3"/><path d="M70 60a14 11 0 0 1 28 0z" fill="#fff"/>
    <icon name="ox" x="298" y="292" r="32"/><icon name="package" x="304" y="268" r="13"/><path d="M200 206q80 36 160 6" fill="none" stroke="#fff"/><path d="M222 215l12 4-4 13-12-4z" fill="#2F7FE0"/><path d="M246 222l13 2-2 13-13-2z" fill="#fff"/><path d="M272 226h13v13h-13z" fill="#E0402F"/><path d="M298 226l13-2 2 13-13 2z" fill="#3FA34D"/><path d="M324 222l13-3 3 13-13 3z" fill="#F6C945"/>
clues:
  - { name: Fossils, x: 142, y: 270, text: 'Thousands of ammonites lie deep inside solid rock made of fine sea mud. Even the most delicate are unbroken.' }
  - { name: Rock layers, x: 66, y: 156, text: 'Mud settles in flat layers, but these are bent into great arches, like a rug pushed against a wall.' }
  - { name: Survey station, x: 84, y: 70, text: Satellite measurements show that India moves a few centimetres closer to central Asia every year. }
  - { name: Trader's load, x: 300, y: 284, text: Traders have crossed this pass for centuries. They collect the fossils here and carry them down to sell. }
verdict:
  prompt: How did the shells get so high?
  answer: The sea floor was pushed up
  wrong:
    The sea was once this deep: Melting all the world's ice would raise the sea by only about 70 metres, and would fold no rock.
    Travellers dropped them here: Nobody can drop a shell into the middle of solid rock.
proof:
  prompt: Which clue shows that the force responsible is still at work today?
  clue: Survey station
  hint: Rocks record the past. Look for a measurement of the present.
explanation: >-
  These ammonites lived in the Tethys Ocean, which once lay between India and Asia. About 50 million
  years ago the two continents began to collide. The sea floor between them was crumpled and stacked
  into the Himalayas, fossils and all. Even the top of Everest is marine limestone.
