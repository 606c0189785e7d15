starterQuestions: [Why is the sky blue?, Why do we dream?, Who invented zero?]
fallbackTopics:
  - How do we know this?
  - Where would I meet this in daily life?
  - What is still unknown about it?
  - What is the history behind it?
  - What do people get wrong about it?
  - What else works like this?
soilColor: '#3B2418'
panorama: |
  <rect y=-400 w=800 h=400 fill=#141238:#4C2A7B:#F59E6B/><stars x=400 y=-420 r=400 count=320/>
  <glow x=290 y=-120 r=110 color=#FEF3C7/><circle cx=290 cy=-120 r=24 fill=#FFFBEB/>
  <clipPath id=above><rect y=-400 w=800 h=402/></clipPath>
  <g clip-path=url(#above)><ridge n=6 y=-30 h=70 smooth fill=#5B3F82/><ridge n=8 y=-10 h=44 smooth fill=#2F5A55/></g>
  <icon name=deciduous-tree x=660 y=-92 r=98/><icon name=evergreen-tree x=90 y=-70 r=76/><icon name=evergreen-tree x=180 y=-46 r=50/>
  <icon name=mushroom x=290 y=-22 r=20/><icon name=tulip x=250 y=-22 r=18/><icon name=blossom x=565 y=-20 r=16/>
  <scatter n=16 y=-110 h=90><glow r=9 color=#FDE047/></scatter>
  <scatter n=14 y=6 h=2 spin=15><path d="M0 0q-8 22 2 40t-4 30M0 26l14 16" stroke=#8A6038 sw=2.5/></scatter>
  <repeat n=41><circle cx={i*20} r={10+noise(i)*4} fill=#3F8A4A/></repeat>
  <path d="M338 8a62 64 0 0 1 124 0Z" fill=#5DB05A:#3F8A4A/><path d="M366 8a34 42 0 1 1 68 0Z" fill=#1B0F0B stroke=#7A4E2D sw=4/>
backdrop: |
  <repeat n=5><path d="M0 {i*160}q200 {noise(i)*120-60} 400 0t400 0" stroke=#5A382266 sw={40+noise(i)*50}/></repeat>
  <scatter n=70 spin=90><ellipse rx=9 ry=6 fill=#7A563A66/></scatter><scatter n=200><circle r=1.4 fill=#E7C59A33/></scatter>
  <scatter n=5 spin=180><icon name=game:ammonite r=22 color=#E7C59A opacity=.3/></scatter>
  <scatter n=4 spin=180><icon name=bone r=20 opacity=.3/></scatter>
  <scatter n=6 spin=40><glow r=30 color=#A78BFA opacity=.4/><icon name=game:crystal-cluster r=15 color=#C4B5FD opacity=.6/></scatter>
rabbit: <icon name=rabbit r=56/>
ornaments:
  - <glow r=58 color=#FDE047/><icon name=candle r=44/>
  - <icon name=books r=44/>
  - <icon name=old-key r=44/>
  - <icon name=teapot r=44/>
  - <icon name=mantelpiece-clock r=44/>
  - <icon name=carrot r=44/>
  - <icon name=world-map r=44/>
