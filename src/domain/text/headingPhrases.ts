/** Phrases that are common in the headings of Vietnamese paperwork and have no capital in running text. */
export const HEADING_PHRASES: readonly string[] = `bài giảng, bài kiểm tra, bài tập, bàn giao, bán hàng,
	bản cam kết, bảng báo giá, bảng chấm công, bảng điểm, bảng kê, bảng lương, báo cáo, bảo hành, bảo hiểm, bảo mật,
	biên bản, biên lai, bổ nhiệm, căn cước công dân, chi phí, cho thuê, chuyển nhượng, chứng chỉ,
	chứng minh nhân dân, chương trình, công nợ, công tác, công ty cổ phần, công văn, công việc, cộng tác viên,
	cuộc họp, danh sách, dịch vụ, doanh nghiệp, doanh thu, dự án, dự toán, đăng ký, đặt cọc, đề cương, đề nghị,
	đề thi, điều lệ, đối chiếu, đơn đặt hàng, đơn thuốc, đơn xin, gia hạn, giá trị gia tăng, giao hàng, giao nhận,
	giáo trình, giấy chứng nhận, giấy đề nghị, giấy giới thiệu, giấy khai sinh, giấy mời, giấy phép lái xe,
	giấy ủy quyền, giấy xác nhận, hàng hóa, hóa đơn, học kỳ, hồ sơ, hộ chiếu, hợp đồng, hợp tác, hướng dẫn,
	kế hoạch, kết quả, kinh doanh, kinh tế, lao động, làm việc, mua bán, năm học, nghị định, nghị quyết, nghỉ phép,
	nghỉ việc, nghiệm thu, nguyên tắc, nội quy, ôn tập, phiếu chi, phiếu nhập kho, phiếu thu, phiếu xuất kho,
	phụ lục, quy chế, quy định, quy trình, quyết định, quyết toán, sơ yếu lý lịch, sử dụng, tài chính, tài sản,
	tạm ứng, thanh lý, thanh toán, thiết bị, thiết kế, thỏa thuận, thông báo, thông tư, thu nhập cá nhân, thuê nhà,
	thư mời, thử việc, tổng kết, tờ khai thuế, tờ trình, tư vấn, về việc, cho, của, ngày, quý, số, tại, tháng, và`.split(/,\s+/);
