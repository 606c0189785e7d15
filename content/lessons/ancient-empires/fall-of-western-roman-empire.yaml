takeaway: The western Roman empire lost the provinces whose taxes paid its army, and each loss made the next more likely, while the better-shielded east survived.
keywords: [fall of Rome, Roman empire, barbarians, Goths, Vandals, Constantinople, Byzantine, taxes, "476"]
steps:
  half:
    title: Only half of it fell
    text: One historian has counted 210 suggested causes for the fall of Rome, from lead pipes to Christianity. There is a quick way to test them. From 395 CE the empire had two halves, each with an emperor. The west was gone by 476. The east lasted until 1453.
    figure:
      alt: The western empire covers Italy, Gaul, Spain, Britain and north-west Africa. The eastern covers Greece, Turkey, Syria and Egypt. The Vandals' route crosses the Rhine, Gaul and Spain to reach Carthage.
      map:
        region: 25N 11W to 56N 42E
        areas: |
          55N 4W; 54.5N 1E; 51.5N 6E; 48.7N 9E; 48N 18.5E; 43N 19E; 37N 17E; 31N 18E; 31.5N 11E; 34.5N 4E; 33.8N 7.5W; 38N 10.5W; 44N 10W; 50N 6W: West @purple
          45N 19.6E; 44N 25E; 45N 29.5E; 42N 41E; 37N 41E; 30N 36.5E; 25.5N 34E; 25.5N 30E; 30N 27E; 30.5N 19.6E; 38N 19.6E: East @teal
        places: |
          Rome: 41.9N 12.5E
          Carthage: 36.85N 10.3E
          Constantinople: 41N 29E
        routes: |
          50.5N 11E -> 48N 3E -> 43N 1.5W -> 36.5N 5.5W -> 35N 1W -> Carthage: Vandals, 406 to 439 @orange
        labels: |
          Egypt: 27.5N 30.5E
  test-cause:
    tap: The western Roman empire fell in 476 and the eastern half carried on. Which fact most weakens the claim that Christianity alone destroyed the west?
    answer: The east was at least as Christian
    wrong:
      Some western senators stayed pagan: A few exceptions would not stop a widespread change from having an effect.
      The Church in Rome outlived the empire: A cause can outlast the thing that it destroys.
      Many western emperors built churches: That fits the claim, since it shows money going to religion.
    hint: A good explanation must account for the difference between the halves.
    why: Something that both halves shared cannot by itself explain why only one fell. We need to look for what differed.
  spiral:
    text: The army was by far the state's largest expense, and it was paid from taxes on farmland. From 376, Goths, Vandals and others crossed the frontiers, some fleeing the Huns. Wherever they settled or plundered, the taxes stopped arriving.
    figure:
      alt: A loop in which lost land means less tax, less tax means fewer soldiers, and fewer soldiers mean more invasions and more lost land.
      cycle: |
        Land is lost @sheaf-of-rice @green
        Less tax @coin @yellow
        Fewer soldiers @shield @blue
        More invasions @crossed-swords @red
  budget:
    text: It is worse than it sounds, because a state has other bills that are hard to cut. In this model, ten provinces pay one chest of coins each. Four chests go on the court, officials and the capital's food. Each remaining chest pays 40,000 soldiers.
    figure:
      alt: Ten chests of tax. Four go to fixed costs and six to the army. Every province lost removes one of the army's chests and 40,000 soldiers.
      caption: An invented budget, to show the mechanism.
      drawing:
        height: 176
        sliders:
          lostCount: { label: Provinces lost, min: 0, max: 6, step: 1, value: 0 }
        readouts: { Income: '{100-10*lostCount}%', Army: '{(6-lostCount)*40000} men' }
        svg: |
          <text x=14 y=14 anchor=start bold>Other bills</text><text x=14 y=82 anchor=start bold>Left for the army</text>
          <repeat n=10><g transform="translate({i < 4 ? 14+i*50 : 14+(i-4)*50} {i < 4 ? 28 : 96})" opacity="{i < 10-lostCount ? 1 : 0.15}">
            <path d="M0 32V10Q0 0 10 0H32Q42 0 42 10V32Z" fill="{i < 4 ? 'grey-mid' : 'brown-mid'}"/><path d="M0 13H42M9 1V32M33 1V32" fill=none stroke=black sw=1.5 opacity=0.35/><rect x=17 y=9 w=8 h=10 rx=2 fill=yellow-mid/>
            <icon name=shield x=21 y=56 size=32 if="i >= 4"/>
          </g></repeat>
  halve-army:
    estimate: In this model of a Roman budget, what percentage of its income must the state lose for its army to be halved?
    figure: budget
    answer: 30
    unit: "%"
    tolerance: 0.05
    hint: Slide until half of the soldiers are gone, and see how far income has fallen.
    why: Losing three provinces in ten removes three of the army's six chests. When other bills are fixed, the whole loss falls on defence.
  africa:
    text: Many historians see 439 as the point of no return. The Vandals took Carthage, capital of the west's richest farmland. The east's richest lands, Egypt and Syria, stayed largely safe, because invaders from Europe could not get past the walls and fleet of Constantinople. Repeated civil wars weakened the west further.
  chain:
    sort: Put this chain of cause and effect in the western empire in order.
    answer: [Vandals seize the African provinces, African taxes stop reaching Italy, Troops in Gaul go unpaid, Landowners in Gaul turn to a Gothic king for protection]
    ends: [Cause, Final effect]
    hint: Follow the money from the field to the frontier.
    why: A loss in one province was felt in all the others. Once the emperor could not protect people, they had little reason to go on paying him.
  quiet-end:
    text: In 476 the general Odoacer removed the last western emperor in Italy, a boy named Romulus. Whom did he put on the throne instead?
    reveal: "**Nobody.** He sent the imperial robes to Constantinople and gave the boy a pension. The job was no longer worth having."
    icon: crown
  east-survives:
    gap: Rome's western empire ended in 476, and its eastern empire in 1453. The east lasted ___ years longer.
    answer: 977
    hint: Both dates are CE, so subtract.
    why: 1453 − 476 = 977. We call that state Byzantine, but its people went on calling themselves Romans.
