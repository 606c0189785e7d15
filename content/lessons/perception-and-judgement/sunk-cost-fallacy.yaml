takeaway: What you have spent and cannot recover is the same whatever you do next, so only future costs and benefits should decide.
keywords: [sunk cost, fallacy, waste, quitting, Concorde, bad film, money's worth, giving up, decision]
steps:
  bad-film:
    title: Half an hour in
    text: The film is dreadful, and there are 90 minutes to go. You paid for the ticket and there are no refunds. Many people stay so as not to waste the money. Would they stay if the ticket had been free?
    reveal: Fewer say that they would. Yet the **next 90 minutes** are the same either way.
    icon: popcorn
  two-paths:
    text: Draw the choice as a fork in the road. The ticket lies behind you, on the stretch that both routes share. A cost that no choice can bring back is **sunk**. Letting it steer you is the **sunk cost fallacy**.
    figure:
      alt: A road passes a paid ticket and then forks at the present. One branch leads to 90 dull minutes and the other to 90 free minutes.
      drawing:
        height: 190
        svg: |
          <path d="M134 95C176 95 176 44 218 44H246" fill=none stroke=orange-mid sw=22/>
          <path d="M134 95C176 95 176 146 218 146H246" fill=none stroke=teal-mid sw=22/>
          <path d="M18 95H134" stroke=grey-mid sw=22/>
          <path d="M18 95H134C176 95 176 44 218 44H246M134 95C176 95 176 146 218 146H246" fill=none stroke=white dashed sw=1.5/>
          <icon name=admission-tickets x=62 y=58 size=42/>
          <text x=62 y=128 w=100 color=muted>Paid on both routes</text>
          <line x1=134 y1=30 x2=134 y2=160 dashed sw=1.2/><text x=134 y=18 bold>Now</text>
          <icon name=yawning-face x=288 y=44 size=40/><icon name=smiling-face-with-smiling-eyes x=288 y=146 size=40/>
          <text x=314 y=14 anchor=end color=orange bold>Stay: 90 dull minutes</text>
          <text x=314 y=178 anchor=end color=teal bold>Leave: 90 free minutes</text>
  two-trips:
    tap: You paid 100 for a trip to the mountains and 50 for a trip to the coast, then found that they fall on the same day. Neither can be refunded or sold. You would enjoy the coast more. Which wastes less?
    answer: Going to the coast
    wrong:
      Going to the mountains: You have spent 150 whichever you choose. This just adds a worse day.
      Staying at home: The 150 is still gone, and you get no trip at all.
    hint: Work out your total spending under each choice.
    why: Every option costs the same 150, so only enjoyment differs. In a study with a question like this, about half chose the dearer trip that they would enjoy less.
  theatre:
    text: It happens with real money. A theatre in Ohio gave surprise discounts, at random, to people buying season tickets. Everyone had the same plays ahead of them. But in the first half of the season, those who had paid full price turned up more often.
    figure:
      alt: Of the first five plays, people who paid 15 dollars used 4.1 tickets on average. Those who paid 13 or 8 dollars used about 3.3.
      caption: A small study by Arkes and Blumer, 1985. The gap faded later in the season.
      bar:
        title: Tickets used, out of five
        bars: [[Paid $15, 4.1], [Paid $13, 3.3], [Paid $8, 3.3]]
        highlight: Paid $15
  bridge:
    text: Governments do it too. Britain and France kept funding Concorde long after it was clear that sales would never repay it. Test a project of your own, which will be worth 60 million when finished. Which slider can change the better choice?
    figure:
      alt: Two bars show the overall result of stopping and of finishing. Money already spent lowers both bars equally. Only the cost still to come changes which bar is higher.
      drawing:
        height: 200
        sliders:
          spent: { label: Already spent, min: 0, max: 100, step: 10, value: 50, unit: million }
          remaining: { label: Cost to finish, min: 10, max: 100, step: 10, value: 80, unit: million }
        let: { finishResult: 60 - spent - remaining }
        readouts: { Better choice: "{remaining < 60 ? 'finish' : remaining > 60 ? 'stop' : 'a tie'}", By: '{abs(60 - remaining)} million' }
        svg: |
          <text x=130 y=11 bold color=blue>Stop</text><text x=240 y=11 bold color=orange>Finish</text>
          <text x=8 y=58 anchor=start color=muted>Gain</text><text x=8 y=84 anchor=start color=muted>Loss</text>
          <rect x=105 y=70 w=50 h={spent*0.88} fill=blue-mid/>
          <rect x=215 y={70-max(finishResult,0)*0.88} w=50 h={abs(finishResult)*0.88} fill=orange-mid/>
          <line x1=8 y1=70 x2=312 y2=70 sw=1.5/>
          <text x=160 y={70+spent*0.88} anchor=start bold halo>{0-spent}</text>
          <text x=270 y={70-finishResult*0.88} anchor=start bold halo>{finishResult}</text>
  tunnel:
    estimate: A city has sunk 90 million into a tunnel that is useless unfinished. Finishing costs 20 million more, and the finished tunnel is worth 60 million. How much better off is the city if it finishes than if it stops?
    figure: { from: bridge, alt: Two bars show the overall result of stopping and of finishing a project worth 60 million. }
    answer: 40
    unit: million
    tolerance: 0.02
    hint: Compare only what is still to be paid with what is still to be gained.
    why: Paying 20 to get 60 gains 40 million. The tunnel should never have been started, but it should be finished. Ignoring sunk costs does not always mean quitting.
  projects:
    sort: Four unfinished games will each earn 100 if completed, and nothing otherwise. Order them by how worthwhile it is to complete them.
    answer: ["Spent 200, needs 130 more", "Spent 10, needs 90 more", "Spent 150, needs 50 more", "Spent 40, needs 20 more"]
    ends: [Least worthwhile, Most worthwhile]
    hint: One number in each line can be crossed out.
    why: Completing them brings −30, 10, 50 and 80. What has been spent makes no difference to the order.
  fresh-eyes:
    text: Why is this so hard? Stopping turns a hope into a definite loss, and it means admitting a mistake. So borrow a stranger's eyes. Ask what someone would do who took over today, with nothing of their own to defend.
  piano:
    gap: Mei is deciding whether to go on with piano lessons. Of her four reasons for continuing, the one that rests on a sunk cost is "___".
    answer: I've paid so much already
    wrong: [I'm close to playing well, I'd miss my teacher, There's a fee for cancelling]
    hint: Which reason describes nothing that her decision could change?
    why: Skill within reach, a friendship and a cancellation fee all lie in the future, so they count. Past fees are gone whether she continues or stops.
