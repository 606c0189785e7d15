landmarks:
  - { name: Whole set, center: [-0.7, 0] }
  - { name: Seahorse valley, center: [-0.7453, 0.1127], magnification: 260 }
  - { name: Elephant valley, center: [0.2825, 0.0105], magnification: 220 }
  - { name: Triple spiral, center: [-0.0885, 0.6545], magnification: 500 }
  - { name: A tiny copy, center: [-0.1592, 1.0338], magnification: 90 }
  - { name: Julia dragon, juliaConstant: [-0.8, 0.156] }
  - { name: Douady's rabbit, juliaConstant: [-0.123, 0.745] }
  - { name: Julia whirlpools, juliaConstant: [0.285, 0.01] }
  - { name: Dendrite, juliaConstant: [0, 1] }
