title: Eratosthenes' shadows
order: 13
kind: experiment
group: Experiments
blurb: Measure the Earth with a stick
about: >-
  More than 2,200 years ago, the librarian of Alexandria worked out the size of the Earth from a shadow
  and the distance between two cities. Drag to carry your stick north, and tap to measure its noon
  shadow. The simulation follows parallel sunbeams onto a perfect sphere. The sticks on the globe are
  drawn far too tall, so the close-up shows the true proportions.
lessons: [angles-and-parallel-lines, latitude-and-longitude, pi-and-circumference]
cover:
  background: ['#123C7A', '#F0A24E']
  svg: |
    <glow x="105" y="48" r="130" color="#FFE9A8"/><circle cx="105" cy="48" r="19" fill="#FFF8DC"/>
    <circle cx="130" cy="420" r="275" fill="#E9B566"/><circle cx="130" cy="462" r="275" fill="#C98544"/><circle cx="130" cy="492" r="275" fill="#8F5430"/>
    <path d="M105 74v68M217 20v142" stroke="#FFF3C4" stroke-width="1.5" stroke-dasharray="2 6"/>
    <path d="M186 154 218 166l-2-7-20-6z" fill="#4A2416" opacity=".8"/><path d="M184 152 206 66l8-9 3 12-15 88z" fill="#FFE7B8"/><path d="M194 155 214 57l3 12-15 88z" fill="#B36B35"/>
    <ellipse cx="105" cy="150" rx="17" ry="6" fill="#1E5AA8" stroke="#FFE7B8" stroke-width="4"/><icon name="palm-tree" x="62" y="130" r="27" rotate="-14"/><icon name="camel" x="150" y="140" r="14"/>
