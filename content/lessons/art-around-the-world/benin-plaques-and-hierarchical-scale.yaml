takeaway: On Benin's brass plaques, size, position and dress show a person's rank rather than height or distance.
keywords: [Benin Bronzes, Nigeria, Oba, plaque, brass, hierarchical scale, African art, Edo, restitution]
steps:
  plaque:
    title: A giant and his children?
    text: In the 1500s and 1600s, hundreds of brass plaques were cast for the palace of the **Oba**, the king of Benin, in today's Nigeria. On many, one man towers over the others. Are the small ones children, or far away?
    reveal: Usually neither. They are **less important**. Showing rank by size is called **hierarchical scale**.
    figure:
      alt: A brass plaque with five figures. The central one wears a tall collar and beaded crown. Two others raise shields beside him, and two more stand at the edges. A slider makes their sizes equal or unequal.
      caption: A sketch of a typical arrangement.
      drawing:
        height: 230
        sliders:
          emphasis: { label: Size shows rank, min: 0, max: 100, step: 10, value: 100, unit: '%' }
        let: { positions: [36, 284, 88, 232, 160], changes: [-0.3, -0.3, 0, 0, 0.42] }
        svg: |
          <rect x=4 y=2 w=312 h=226 rx=4 fill=#6b4f26/>
          <repeat n=24><g transform="translate({30+(i%6)*52} {26+floor(i/6)*52})" fill=none stroke=#86672f sw=1.2><ellipse cx=0 cy=0 rx=15 ry=4 transform="rotate(45)"/><ellipse cx=0 cy=0 rx=15 ry=4 transform="rotate(-45)"/></g></repeat>
          <repeat n=5 as=person><g transform="translate({positions[person]} 218) scale({(person%2 == 1 ? -1 : 1)*(0.78+changes[person]*emphasis/100)} {0.78+changes[person]*emphasis/100})">
            <path d="M-9 -34V-4h-6M9 -34V-4h6M-18 -92L-27 -68L-18 -56" fill=none stroke=#c79a48 sw=9/>
            <path d="{person == 2 or person == 3 ? 'M18 -92L32 -110L30 -150' : 'M18 -92L27 -68L18 -56'}" fill=none stroke=#c79a48 sw=9/>
            <g fill=#c79a48 stroke=#3f2c10 sw=1.2><path d="M-18 -98H18L15 -62H-15Z"/><path d="M-16 -64H16L24 -28H-24Z"/><path d="M-20 -46H20M-22 -37H22"/><ellipse cx=0 cy=-116 rx=15 ry=19/><path d="M-16 -122Q-16 -140 0 -140Q16 -140 16 -122Z"/><path d="M-10 -116q4 -4 7 0q-3 3 -7 0M3 -116q4 -4 7 0q-3 3 -7 0M-3 -109h6M-4 -104h8"/>
              <rect if="person == 2 or person == 3" x=20 y=-206 w=26 h=62 rx=12 transform="rotate(14 32 -150)"/>
              <g if="person == 4"><path d="M-4 -140L-3 -166H3L4 -140Z"/><repeat n=4><rect x=-17 y={-106+i*4} w=34 h=4 rx=2 fill=#e3bb66/></repeat><repeat n=24><circle cx={-12.5+(i%6)*5} cy={-85+floor(i/6)*5.5} r=2.2 fill=#e3bb66 sw=0.6/></repeat><repeat n=6><circle cx={-12.5+i*5} cy=-126 r=2.3 fill=#e3bb66 sw=0.6/></repeat></g>
            </g>
          </g></repeat>
  other-clues:
    tap: Slide to zero, so that all five figures are the same size. What still marks out the king?
    figure: plaque
    answer: He is central, shielded and richly dressed
    wrong:
      His face is a detailed personal portrait: The faces are nearly identical. The plaque shows an office more than an individual.
      He is the only one who faces us: All five face the front.
    hint: Look at where he stands and what his neighbours are doing.
    why: The message is given several times over, by position, service and costume. Size makes it readable from across a courtyard.
  regalia:
    text: Every detail was legible at court. Coral beads were the Oba's to give, and only he and a very few others wore whole garments of them. The leopard, ruler of the forest, was his emblem. So was the mudfish, at home on land and in water, as he linked people and gods.
  rank:
    sort: Order these figures from one Benin plaque by their likely rank.
    answer: ["Tiny, in a corner, holding a fan", "Half height, at the side, blowing a horn", "Nearly full height, with a coral collar", "Full height, central, in a coral shirt"]
    ends: [Lowest, Highest]
    hint: Combine size, position and beads.
    why: All three signs agree. A plaque is something like a chart of the court, cast in metal.
  metal:
    icon: sailboat
    text: The casters belonged to a royal guild, which still works in Benin City. Much of their metal came from Portuguese traders as **manillas**, heavy brass bracelets, exchanged for pepper, ivory and enslaved people. The Portuguese appear on the plaques too, long-haired and often small.
  small-traders:
    gap: On a Benin plaque, two tiny Portuguese traders float beside a huge Oba's head. Their size tells us that they are ___.
    answer: lesser figures
    wrong: [far out at sea, very young, unusually short]
    hint: What does size measure in this art?
    why: They are usually read as signs of the king's wealth. Egyptian pharaohs and medieval European saints dwarf their companions by the same rule.
  looting:
    text: In 1897, after a British party heading for the city was ambushed, Britain invaded, exiled the Oba and looted thousands of artworks. Sold to museums, they became known as the **Benin Bronzes**. Nigeria has long asked for them back. Some museums have now returned theirs, and others have not.
  biography:
    timeline: Order the life of one plaque's metal.
    answer:
      Shipped to West Africa as bracelets: about 1520
      Cast and nailed to a palace pillar: about 1570
      Seized by British troops: "1897"
      Signed over to Nigeria by a German museum: "2022"
    hint: The metal had to arrive before it could be cast, and leave before it could return.
    why: The first two dates are examples. When the plaques were scattered, nobody recorded how they belonged together. Scholars are still trying to reconstruct their order.
