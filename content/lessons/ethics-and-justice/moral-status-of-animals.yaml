takeaway: Any line around those who matter morally needs a relevant reason, and it is hard to find one that includes every human but no other animal.
keywords: [animal rights, moral status, sentience, speciesism, suffering, Bentham, moral circle, vegetarian, animal welfare]
steps:
  kick:
    title: A stone and a stray
    icon: dog
    text: Kick a stone down the road, and you wrong nobody. Kick my bicycle, and you wrong me. Now suppose that someone kicks a stray dog that nobody owns or will ever hear about. Is anyone wronged?
    reveal: Most people say **the dog**. If so, it has **moral status**. It matters for its own sake.
  own-sake:
    tap: Which reason for not beating a horse gives the horse itself moral status?
    answer: It hurts the horse
    wrong:
      It lowers the horse's price: That protects the owner, as with a bicycle.
      It makes you likelier to be cruel to people: This was Kant's reason. It treats the horse as practice for those who really count.
      It upsets the neighbours: Then a beating in private would be fine.
    hint: In each case, who is the victim?
    why: The others are indirect reasons, which would vanish if no human were affected.
  circle:
    text: What earns a place inside the circle? Philosophers have often named reasoning or language. In 1789 Jeremy Bentham proposed a different test. "The question is not, Can they reason? nor, Can they talk? but, Can they suffer?" The capacity to feel is called **sentience**. Try each test.
    figure:
      alt: A boundary widens. Moral reasoning includes only an adult. Sentience adds a baby, a dog, a pig and a hen. Being alive adds a tree and a microbe. A rock is always outside.
      drawing:
        height: 210
        sliders:
          test: { label: Test, stages: [Reasons about morals, Can suffer, Is alive] }
        let: { widths: [36, 92, 126], heights: [40, 90, 102], icons: [woman, baby, dog, pig, chicken, deciduous-tree, microbe, rock], names: [Adult, Baby, Dog, Pig, Hen, Tree, Microbe, Rock], xs: [42, 102, 102, 156, 156, 216, 216, 292], ys: [98, 58, 138, 70, 124, 70, 124, 98] }
        svg: |
          <ellipse cx={6 + widths[test]} cy=105 rx={widths[test]} ry={heights[test]} color=green/><repeat n=8><icon name={icons[i]} x={xs[i]} y={ys[i]} size=32/><text x={xs[i]} y={ys[i] + 25} size=12>{names[i]}</text></repeat>
  left-out:
    gap: Set the test to moral reasoning. Someone who chose it in order to include all humans and no animals has a problem with the ___.
    figure: circle
    answer: baby
    wrong: [adult, pig, rock]
    hint: Who is on the wrong side of the line, by that person's own standards?
    why: Infants, and some adults with severe brain damage, cannot reason about morals. We are sure that they count. Lower the bar to admit them, and many animals clear it too.
  species:
    text: Why not simply say "being human"? Peter Singer calls that **speciesism**, favouring your own biological group as a racist does. Opponents reply that it matters to belong to a kind whose normal life includes reason, or that we may favour our own species as we do our own family.
  tests:
    match: Match each proposed test for moral status to its most awkward case.
    answer:
      Only members of our species count: A wise and gentle alien
      Only those who can talk count: A newborn child
      Everything alive counts equally: The bacteria killed by soap
      Only those whom someone loves count: A friendless hermit
    hint: Find the case designed to put pressure on exactly that word.
    why: A test can fail by shutting out someone who plainly matters, or by letting in so much that ordinary life becomes a massacre.
  equal:
    text: Counting does not mean being treated alike. Singer asks that **similar interests** get similar weight. A pig has no interest in voting, but has one in not being in pain. Tom Regan went further, arguing that animals have rights and may not be treated as resources. India's Jains have taught non-harm for over two millennia.
  positions:
    sort: Order these views by how much they restrict our use of animals.
    answer: [Animals matter only when people are affected, We may farm them if their lives and deaths are good, 'We may not farm them, however kindly']
    ends: [Least, Most]
    hint: What would each say about a cruel farm, and about a kind one?
    why: These are the indirect, welfare and rights views. The last two disagree about the kind farm, but both condemn the cruel one.
  doubt:
    text: Who can suffer is partly a scientific question. Researchers look for signs such as guarding a wound, seeking out painkillers and giving up food to avoid a shock. The evidence fades gradually, with no sharp edge. One response is to weight each creature by the chance that it feels.
    figure:
      alt: A band fades from strong evidence of pain to little. Mammals and birds come first, then fish and octopuses, then crabs, then insects, then oysters.
      caption: A rough ordering. Research continues.
      drawing:
        height: 104
        let: { icons: [pig, fish, crab, honeybee, oyster] }
        svg: |
          <repeat n=20><rect x={10 + i*15} y=58 w=15 h=16 fill=green-mid opacity={1 - i*0.048}/></repeat><repeat n=5><icon name={icons[i]} x={36 + i*62} y=30 size=38/></repeat><text x=10 y=90 anchor=start>Strong evidence</text><text x=310 y=90 anchor=end>Little evidence</text>
  crabs:
    estimate: A restaurant boils 2,000 crabs alive each year. Suppose that you put the chance that crabs feel pain at only 30%. What is the expected number of painful deaths?
    answer: 600
    unit: deaths
    tolerance: 0
    hint: Weight the total by the probability.
    why: 0.3 × 2,000 = 600. The truth is all or none, but if stunning them is cheap, doubt is a poor reason not to.
